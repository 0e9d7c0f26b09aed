import { ActivityIndicator, StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANT_TOKENS = {
  primary: { background: 'primary', label: 'onPrimary' },
  destructive: { background: 'destructive', label: 'onPrimary' },
  secondary: { border: 'outline', label: 'foreground' },
  text: { label: 'primaryForeground' },
};

export default function ActionButton({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact,
  isLoading,
  disabled,
  style,
  ...pressableProps
}) {
  const colors = useColors();
  const tokens = VARIANT_TOKENS[variant];
  const variantStyle = {
    backgroundColor: colors[tokens.background],
    borderColor: colors[tokens.border] ?? 'transparent',
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, isCompact && styles.compactButton, variantStyle, style]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[tokens.label]} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={tokens.label} />}
      <AppText
        variant="strong"
        weight={700}
        color={tokens.label}
        align="center"
        style={[styles.label, !isCompact && styles.largeLabel]}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={tokens.label} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  compactButton: { minHeight: MIN_TOUCH_SIZE, borderRadius: radius.control },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 16 },
});
