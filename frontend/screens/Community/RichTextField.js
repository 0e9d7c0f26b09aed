import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useRichTextPreview } from '../../api/contributions';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import ContentCard from '../../components/ContentCard';
import QueryContent from '../../components/QueryContent';
import RichText from '../../components/RichText';
import Row from '../../components/Row';
import Skeleton, { SkeletonBlock } from '../../components/Skeleton';
import TextField from '../../components/TextField';
import { radius, spacing } from '../../theme/metrics';
import { FORMULA_SNIPPETS, insertFormula } from './formulaSnippets';
import { MAX_TEXT_LENGTH } from './useDraftForm';

const EDITOR_HEIGHT = 150;

function Preview({ source }) {
  const query = useRichTextPreview(source);
  const skeleton = (
    <Skeleton>
      <SkeletonBlock />
      <SkeletonBlock width="60%" />
    </Skeleton>
  );
  return (
    <ContentCard style={styles.preview}>
      <QueryContent query={query} skeleton={skeleton}>
        {({ value }) => <RichText value={value} />}
      </QueryContent>
    </ContentCard>
  );
}

/** The `text` field of a form, with formula shortcuts and a preview. `validate` is a further rule. */
export default function RichTextField({ control, label, validate, ...inputProps }) {
  const { t } = useTranslation('community');
  const [isPreviewing, setIsPreviewing] = useState(false);
  const cursorIndex = useRef(null);
  const checkLength = (text) =>
    text.length <= MAX_TEXT_LENGTH || t('compose.tooLong', { count: text.length - MAX_TEXT_LENGTH });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'text',
    rules: { validate: { checkLength, ...(validate && { validate }) } },
  });
  const canPreview = value.trim() !== '' && value.length <= MAX_TEXT_LENGTH;
  const isPreviewShown = isPreviewing && canPreview;

  function changeText(text) {
    setIsPreviewing(false);
    onChange(text);
  }

  function insertSnippet(tex) {
    const result = insertFormula(value, cursorIndex.current ?? value.length, tex);
    cursorIndex.current = result.index;
    changeText(result.text);
  }

  return (
    <>
      <Row justify="space-between" style={styles.heading}>
        <AppText variant="caption" weight={600} color="foregroundSecondary" style={styles.label}>
          {label}
        </AppText>
        <ActionButton
          isCompact
          variant="text"
          icon={isPreviewShown ? 'create-outline' : 'eye-outline'}
          label={t(isPreviewShown ? 'actions.edit' : 'compose.preview')}
          disabled={!canPreview}
          onPress={() => setIsPreviewing(!isPreviewShown)}
        />
      </Row>
      {isPreviewShown ? (
        <Preview source={value} />
      ) : (
        <TextField
          ref={ref}
          multiline
          isLabelHidden
          label={label}
          hint={t('compose.formulaHint')}
          error={fieldState.error?.message}
          inputStyle={styles.input}
          value={value}
          onChangeText={changeText}
          onSelectionChange={(event) => (cursorIndex.current = event.nativeEvent.selection.end)}
          {...inputProps}
        />
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.toolbar}
        contentContainerStyle={styles.snippets}
      >
        {FORMULA_SNIPPETS.map(({ name, symbol, tex }) => (
          <Chip
            key={name}
            label={symbol}
            aria-label={t(`compose.snippets.${name}`)}
            onPress={() => insertSnippet(tex)}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: -spacing.xs, marginBottom: -spacing.md, marginRight: -spacing.lg },
  label: { flexShrink: 1 },
  input: { minHeight: EDITOR_HEIGHT },
  preview: { minHeight: EDITOR_HEIGHT, borderRadius: radius.control },
  toolbar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  snippets: { paddingHorizontal: spacing.lg, gap: spacing.sm },
});
