import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { BUTTON_HEIGHT, radius, spacing } from '../theme/metrics';
import { getFontFamily, MAX_FONT_SCALE } from '../theme/typography';
import { useColors, useThemedStyles } from '../theme/useColors';
import AppText from './AppText';
import FieldError from './FieldError';
import Icon from './Icon';

/** Inside a `Sheet`, pass `InputComponent={BottomSheetTextInput}` so that the sheet follows the keyboard. */
export default function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  prefix,
  icon,
  trailing,
  InputComponent = TextInput,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const colors = useColors();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const fontFamily = getFontFamily(inputProps.value || inputProps.placeholder || '');

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="caption" weight={600} color="foregroundSecondary">
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
        {icon && <Icon name={icon} size={18} color="foregroundTertiary" />}
        {prefix && (
          <AppText variant="strong" weight={700}>
            {prefix}
          </AppText>
        )}
        <InputComponent
          aria-label={label}
          accessibilityHint={error || hint}
          placeholderTextColor={colors.foregroundTertiary}
          keyboardAppearance={colors.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { fontFamily }, inputProps.multiline && styles.multilineInput, inputStyle]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="foregroundTertiary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      minHeight: BUTTON_HEIGHT,
      paddingHorizontal: 14,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.isDark ? colors.insetBackground : colors.cardBackground,
    },
    focusedBox: { borderColor: colors.primary },
    invalidBox: { borderColor: colors.danger },
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingVertical: spacing.md,
      fontSize: 16,
      color: colors.foreground,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    multilineInput: { minHeight: 120, textAlignVertical: 'top' },
  });
