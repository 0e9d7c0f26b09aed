import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme/metrics';
import Chip from './Chip';

/** `options` is a list of `{ value, label }`. It scrolls to the screen's edges, through the screen padding. */
export default function FilterChips({ options, value, onChange }) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="tab"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  content: { paddingHorizontal: spacing.lg, gap: spacing.sm },
});
