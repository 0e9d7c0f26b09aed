import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import { useThemedStyles } from '../theme/useColors';
import AppText from './AppText';
import Touchable from './Touchable';

/** `options` is a list of `{ value, label }`. */
export default function SegmentedControl({ options, value, onChange }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="caption"
              weight={600}
              align="center"
              color={isSelected ? 'onPrimary' : 'foregroundSecondary'}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: spacing.xs,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.cardBackground,
    },
    segment: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE - 2 * spacing.xs,
      paddingHorizontal: spacing.xs,
      justifyContent: 'center',
      borderRadius: radius.control - 3,
    },
    selectedSegment: { backgroundColor: colors.primary },
    label: { fontSize: 14 },
  });
