import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConnectionCounts, useConnectionsByName } from '../../api/people';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import QueryContent from '../../components/QueryContent';
import Skeleton from '../../components/Skeleton';
import TextField from '../../components/TextField';
import SuspensionGuard from '../Community/SuspensionGuard';
import useDebouncedValue from '../Community/useDebouncedValue';

const MIN_SEARCHABLE_COUNT = 7;
const MAX_NAME_LENGTH = 30;

/** The accepted connections inside a sheet. `renderUser` returns a keyed row, and `onLeave` closes the sheet. */
export default function ConnectionPicker({ renderUser, onLeave }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const [typedName, setTypedName] = useState('');
  const name = useDebouncedValue(typedName.trim());
  const query = useConnectionsByName(name);
  const isSearchable = useConnectionCounts()?.accepted >= MIN_SEARCHABLE_COUNT || typedName !== '';

  function findPeople() {
    onLeave();
    navigation.navigate('People');
  }

  const emptyContent = name ? (
    <AppText color="foregroundSecondary" align="center">
      {t('picker.noMatch', { name })}
    </AppText>
  ) : (
    <EmptyPlaceholder
      icon="people-outline"
      title={t('picker.empty')}
      actionLabel={t('findPeople')}
      onAction={findPeople}
    />
  );

  return (
    <SuspensionGuard>
      {isSearchable && (
        <TextField
          isLabelHidden
          icon="search-outline"
          label={t('picker.search')}
          placeholder={t('picker.search')}
          InputComponent={BottomSheetTextInput}
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
          value={typedName}
          onChangeText={setTypedName}
        />
      )}
      <QueryContent query={query} skeleton={<Skeleton cardCount={3} />}>
        {(connections) => (
          <View>
            {connections.map(({ user }) => renderUser(user))}
            {connections.length === 0 && emptyContent}
            {query.hasNextPage && (
              <ActionButton
                variant="text"
                label={t('picker.showMore')}
                isLoading={query.isFetchingNextPage}
                onPress={() => query.fetchNextPage()}
              />
            )}
          </View>
        )}
      </QueryContent>
    </SuspensionGuard>
  );
}
