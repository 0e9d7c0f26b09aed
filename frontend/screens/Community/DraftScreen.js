import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUploadImage } from '../../api/contributions';
import ActionButton from '../../components/ActionButton';
import ErrorNotice from '../../components/ErrorNotice';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { withOpacity } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { useThemedStyles } from '../../theme/useColors';
import AttachedImage from './AttachedImage';
import SuspensionGuard from './SuspensionGuard';

/**
 * The frame of a post, question or answer that is being written: `children`, the photo, then `options`.
 * `draft` comes from `useDraftForm` and has an `image` field.
 */
export default function DraftScreen({ title, draft, mutation, submitLabel, onSubmit, options, children }) {
  const { t } = useTranslation('community');
  const styles = useThemedStyles(createStyles);
  const { imagePicker } = useServices();
  const upload = useUploadImage();
  const scrollRef = useRef(null);
  const { field: imageField } = useController({ control: draft.form.control, name: 'image' });

  function confirmUpload(image) {
    imageField.onChange(image);
    // The preview can be outside the viewport.
    showToast(t('photo.attached'));
  }

  async function attachPhoto() {
    const photo = await imagePicker.pickImage();
    if (photo) upload.mutate(photo, { onSuccess: confirmUpload });
  }

  async function submitDraft() {
    upload.reset();
    await onSubmit();
    // The form scrolls to an invalid input by focusing it, which the subject's chips do not allow.
    if (draft.form.getFieldState('subject').invalid) scrollRef.current?.scrollTo({ y: 0 });
  }

  const discardButton = (
    <ActionButton
      isCompact
      variant="text"
      label={t('discard.confirm')}
      onPress={draft.discardDraft}
      style={styles.discardButton}
    />
  );
  const footer = (
    <SuspensionGuard>
      <ErrorNotice error={upload.error ?? mutation.error} />
      <Row align="stretch">
        <ActionButton
          variant="secondary"
          icon="image-outline"
          label={t(imageField.value ? 'photo.replace' : 'photo.label')}
          aria-label={t(imageField.value ? 'photo.replaceLabel' : 'photo.attach')}
          isLoading={upload.isPending}
          onPress={() => attachPhoto().catch(showErrorToast)}
        />
        <ActionButton
          label={submitLabel}
          isLoading={mutation.isPending}
          disabled={upload.isPending}
          onPress={submitDraft}
          style={styles.submitButton}
        />
      </Row>
    </SuspensionGuard>
  );

  return (
    <Screen title={title} footer={footer} offlineMessage={t('compose.offline')}>
      <ScrollBody ref={scrollRef}>
        {draft.isRestored && (
          <Notice icon="document-text" message={t('compose.restored')} trailing={discardButton} />
        )}
        {children}
        {imageField.value && (
          <View style={styles.photo}>
            <AttachedImage image={imageField.value} />
            <IconButton
              icon="close"
              color="onPrimary"
              label={t('photo.remove')}
              onPress={() => imageField.onChange(null)}
              style={styles.removeButton}
            />
          </View>
        )}
        {options}
      </ScrollBody>
    </Screen>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    submitButton: { flex: 1 },
    discardButton: { margin: -spacing.md },
    photo: { width: '60%' },
    removeButton: {
      position: 'absolute',
      top: spacing.xs,
      right: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: withOpacity(colors.backdrop, 0.6),
    },
  });
