import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import { getFontFamily, MAX_FONT_SCALE } from '../../theme/typography';
import { useColors, useThemedStyles } from '../../theme/useColors';
import { MAX_TEXT_LENGTH } from './useDraftForm';

const LENGTH_WARNING_THRESHOLD = 1800;

/** The input and Send button of a comment or a chat message. `hasAttachment` allows sending without text. */
export default function ComposerBar({
  label,
  placeholder = label,
  sendLabel,
  leading,
  value,
  hasAttachment,
  isSending,
  onSend,
  ...inputProps
}) {
  const { t } = useTranslation('community');
  const colors = useColors();
  const styles = useThemedStyles(createStyles);
  const { length } = value.trim();
  const isTooLong = length > MAX_TEXT_LENGTH;

  return (
    <>
      {length >= LENGTH_WARNING_THRESHOLD && (
        <AppText variant="small" align="right" isTabular color={isTooLong ? 'danger' : 'foregroundTertiary'}>
          {t(isTooLong ? 'length.exceeded' : 'length.used', { length, maxLength: MAX_TEXT_LENGTH })}
        </AppText>
      )}
      <Row align="flex-end">
        {leading}
        <TextInput
          multiline
          rows={value ? undefined : 1}
          aria-label={label}
          placeholder={placeholder}
          placeholderTextColor={colors.foregroundTertiary}
          keyboardAppearance={colors.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          readOnly={isSending}
          value={value}
          style={[styles.input, { fontFamily: getFontFamily(value || placeholder) }]}
          {...inputProps}
        />
        <IconButton
          icon="arrow-up"
          color="onPrimary"
          label={sendLabel}
          disabled={isSending || isTooLong || (length === 0 && !hasAttachment)}
          onPress={onSend}
          style={styles.sendButton}
        />
      </Row>
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TOUCH_SIZE,
      maxHeight: 132,
      paddingHorizontal: spacing.lg,
      paddingVertical: 10,
      fontSize: 16,
      lineHeight: 22,
      color: colors.foreground,
      borderRadius: MIN_TOUCH_SIZE / 2,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.insetBackground,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    sendButton: { borderRadius: radius.pill, backgroundColor: colors.primary },
  });
