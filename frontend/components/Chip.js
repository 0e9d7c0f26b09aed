import { StyleSheet, View } from 'react-native';

import { withOpacity } from '../theme/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import { useThemedStyles } from '../theme/useColors';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** `role` is "tab" in a filter bar, "radio" or "checkbox" in a form, and "button" for an action. */
export default function Chip({ label, icon, isSelected = false, role = 'button', ...pressableProps }) {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'primaryForeground' : 'foregroundSecondary';
  const state =
    role === 'radio' || role === 'checkbox'
      ? { 'aria-checked': isSelected }
      : { 'aria-selected': isSelected };
  return (
    <Touchable role={role} style={styles.touchArea} {...state} {...pressableProps}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="caption" weight={600} color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
    chip: {
      minHeight: 36,
      minWidth: MIN_TOUCH_SIZE,
      paddingHorizontal: 14,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.cardBackground,
    },
    selectedChip: { borderColor: colors.primary, backgroundColor: withOpacity(colors.primary, 0.14) },
  });
