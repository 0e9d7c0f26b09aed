import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { withOpacity } from '../theme/colors';
import { radius, spacing } from '../theme/metrics';
import { useThemedStyles } from '../theme/useColors';
import ActionButton from './ActionButton';
import AppText from './AppText';
import ErrorNotice from './ErrorNotice';
import IconTile from './IconTile';

export default function ConfirmDialog({
  isOpen,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  if (!isOpen) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.backdrop}
        contentContainerStyle={styles.backdropContent}
      >
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          {icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} size={48} />}
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {message ? <AppText color="foregroundSecondary">{message}</AppText> : null}
          {children}
          <ErrorNotice error={error} />
          <View style={styles.buttons}>
            <ActionButton
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <ActionButton variant="secondary" label={cancelLabel ?? t('actions.cancel')} onPress={onCancel} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    backdrop: { backgroundColor: withOpacity(colors.backdrop, 0.6) },
    backdropContent: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.xl,
      paddingVertical: 56,
    },
    dialog: {
      padding: spacing.xl,
      gap: spacing.md,
      borderRadius: radius.sheet,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.cardBackground,
    },
    buttons: { marginTop: spacing.xs, gap: spacing.sm },
  });
