import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../theme/metrics';
import Chip from './Chip';

/**
 * `options` is a list of `{ value, label }`. It scrolls to the screen's edges, through the screen padding,
 * and keeps the selected chip in view.
 */
export default function FilterChips({ options, value, onChange }) {
  const scrollViewRef = useRef(null);
  const windowWidth = useWindowDimensions().width;
  const [centerByValue, setCenterByValue] = useState({});
  const isMotionReduced = useReducedMotion();
  const selectedCenter = centerByValue[value];

  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollViewRef.current.scrollTo({
      x: Math.max(0, selectedCenter - windowWidth / 2),
      animated: !isMotionReduced,
    });
  }, [selectedCenter, windowWidth, isMotionReduced]);

  function storeCenter(optionValue, { x, width }) {
    setCenterByValue((centers) => ({ ...centers, [optionValue]: x + width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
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
          onLayout={(event) => storeCenter(option.value, event.nativeEvent.layout)}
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
