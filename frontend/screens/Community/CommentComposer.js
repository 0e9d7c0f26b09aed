import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCreateComment } from '../../api/posts';
import ErrorNotice from '../../components/ErrorNotice';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import TextField from '../../components/TextField';
import { radius, spacing } from '../../theme/metrics';
import { useThemedStyles } from '../../theme/useColors';
import useDraftForm, { MAX_TEXT_LENGTH } from './useDraftForm';

const MAX_INPUT_HEIGHT = 120;

export default function CommentComposer({ postId, inputRef }) {
  const { t } = useTranslation('community');
  const styles = useThemedStyles(createStyles);
  const creation = useCreateComment(postId);
  const { form, createSubmitHandler } = useDraftForm(`comment:${postId}`, { text: '' });
  const { field } = useController({ control: form.control, name: 'text' });
  const excessLength = field.value.length - MAX_TEXT_LENGTH;

  return (
    <>
      <ErrorNotice error={creation.error} />
      <Row align="flex-end">
        <View style={styles.field}>
          <TextField
            ref={inputRef}
            multiline
            rows={field.value ? undefined : 1}
            isLabelHidden
            label={t('comments.placeholder')}
            placeholder={t('comments.placeholder')}
            inputStyle={styles.input}
            readOnly={creation.isPending}
            error={excessLength > 0 ? t('compose.tooLong', { count: excessLength }) : undefined}
            value={field.value}
            onChangeText={field.onChange}
          />
        </View>
        <IconButton
          icon="arrow-up"
          color="onPrimary"
          label={t('comments.send')}
          disabled={!field.value.trim() || excessLength > 0 || creation.isPending}
          onPress={createSubmitHandler(creation)}
          style={styles.sendButton}
        />
      </Row>
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    field: { flex: 1 },
    input: { minHeight: 0, maxHeight: MAX_INPUT_HEIGHT, textAlignVertical: 'center' },
    sendButton: { marginBottom: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.primary },
  });
