import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';

export default function Row({ gap = spacing.sm, align = 'center', justify, wraps, style, ...viewProps }) {
  const layout = {
    flexDirection: 'row',
    flexWrap: wraps ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    columnGap: gap,
    rowGap: gap,
  };
  // Flattened so that `style` overrides the layout on every platform.
  return <View style={StyleSheet.flatten([layout, style])} {...viewProps} />;
}
