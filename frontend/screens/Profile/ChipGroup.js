import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import FieldError from '../../components/FieldError';
import Row from '../../components/Row';
import { spacing } from '../../theme/metrics';

/** A labelled, wrapping set of chips. `role` is "radio" or "checkbox". */
export default function ChipGroup({ label, role, options, selectedValues, onSelect, error }) {
  return (
    <View style={styles.group}>
      <AppText variant="caption" weight={600} color="foregroundSecondary">
        {label}
      </AppText>
      <Row wraps style={styles.chips}>
        {options.map((option) => {
          const isSelected = selectedValues.includes(option.value);
          return (
            <Chip
              key={option.value}
              role={role}
              label={option.label}
              icon={isSelected ? 'checkmark' : undefined}
              isSelected={isSelected}
              onPress={() => onSelect(option.value)}
            />
          );
        })}
      </Row>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: spacing.xs, gap: spacing.xs },
  // A chip's touch area already separates the rows.
  chips: { rowGap: 0 },
});
