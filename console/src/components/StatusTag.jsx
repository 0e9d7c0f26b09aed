import { Badge } from '@mantine/core';

import { getToneStyle } from '../theme/tones';

/** `tone` is neutral, primary, insight, success, warning or danger. */
export default function StatusTag({ tone = 'neutral', children, ...badgeProps }) {
  return (
    <Badge tt="none" fz={12} h={24} lts={0} miw="max-content" style={getToneStyle(tone)} {...badgeProps}>
      {children}
    </Badge>
  );
}
