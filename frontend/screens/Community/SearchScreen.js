import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_SEARCH_LENGTH } from '../../api/search';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import ScrollBody from '../../components/ScrollBody';
import SegmentedControl from '../../components/SegmentedControl';
import TextField from '../../components/TextField';
import { spacing } from '../../theme/metrics';
import SearchResults, { RESULT_LISTS } from './SearchResults';
import useDebouncedValue from './useDebouncedValue';

const COLLECTIONS = Object.keys(RESULT_LISTS);
const MAX_SEARCH_LENGTH = 150;

export default function SearchScreen({ navigation, route }) {
  const { t } = useTranslation('community');
  const [typedText, setTypedText] = useState(route.params?.text ?? '');
  const text = useDebouncedValue(typedText.trim());
  const collection = COLLECTIONS.find((name) => name === route.params?.collection) ?? COLLECTIONS[0];
  const clearButton = (
    <IconButton
      icon="close-circle"
      size={18}
      color="foregroundTertiary"
      label={t('search.clear')}
      onPress={() => setTypedText('')}
      style={styles.clearButton}
    />
  );

  const header = (
    <StackHeader>
      <View style={styles.field}>
        <TextField
          autoFocus
          isLabelHidden
          icon="search-outline"
          label={t('search.title')}
          placeholder={t('search.placeholder')}
          enterKeyHint="search"
          autoCapitalize="none"
          maxLength={MAX_SEARCH_LENGTH}
          trailing={typedText ? clearButton : null}
          value={typedText}
          onChangeText={setTypedText}
        />
      </View>
    </StackHeader>
  );

  return (
    <Screen header={header}>
      <View style={styles.collections}>
        <SegmentedControl
          options={COLLECTIONS.map((value) => ({ value, label: t(`collections.${value}`) }))}
          value={collection}
          onChange={(value) => navigation.setParams({ collection: value })}
        />
      </View>
      {[...text].length >= MIN_SEARCH_LENGTH ? (
        <SearchResults key={collection} collection={collection} text={text} />
      ) : (
        <ScrollBody>
          <EmptyPlaceholder
            icon="search-outline"
            title={t('search.promptTitle')}
            message={t('search.promptMessage')}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingRight: spacing.md, paddingVertical: spacing.sm },
  clearButton: { marginRight: -spacing.md },
  collections: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
