import { View } from 'react-native';

import { spacing } from '../theme/metrics';

export default function Row({ gap = spacing.sm, align = 'center', justify, wraps, style, ...viewProps }) {
  const layout = {
    flexDirection: 'row',
    flexWrap: wraps ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap,
  };
  return <View style={[layout, style]} {...viewProps} />;
}
