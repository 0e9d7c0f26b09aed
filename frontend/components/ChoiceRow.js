import { StyleSheet } from 'react-native';

import { withOpacity } from '../theme/colors';
import { radius, spacing } from '../theme/metrics';
import { useThemedStyles } from '../theme/useColors';
import Icon from './Icon';
import ListRow from './ListRow';

/** One option of a radio group, outlined. Takes the props of `ListRow`. */
export default function ChoiceRow({ isSelected, ...rowProps }) {
  const styles = useThemedStyles(createStyles);
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      tone={isSelected ? 'primary' : 'neutral'}
      style={[styles.row, isSelected && styles.selectedRow]}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primaryForeground' : 'foregroundTertiary'}
        />
      }
      {...rowProps}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      paddingHorizontal: spacing.md,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.cardBackground,
    },
    selectedRow: { borderColor: colors.primary, backgroundColor: withOpacity(colors.primary, 0.14) },
  });
