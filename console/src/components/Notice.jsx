import { Group, Text } from '@mantine/core';
import { IoAlertCircle, IoCheckmarkCircle, IoInformationCircle, IoWarning } from 'react-icons/io5';

import { getErrorMessage } from '../api/errorMessages';
import { getToneStyle } from '../theme/tones';

const ICONS = { danger: IoAlertCircle, warning: IoWarning, success: IoCheckmarkCircle };

export default function Notice({ tone = 'primary', children, ...groupProps }) {
  const NoticeIcon = ICONS[tone] ?? IoInformationCircle;
  return (
    <Group role="alert" wrap="nowrap" gap="xs" p="sm" bdrs="md" style={getToneStyle(tone)} {...groupProps}>
      <NoticeIcon size={18} aria-hidden style={{ flex: 'none' }} />
      <Text component="div" size="sm" fw={500} flex={1}>
        {children}
      </Text>
    </Group>
  );
}

/** Renders nothing while `error` is null. */
export function ErrorNotice({ error }) {
  return error ? <Notice tone="danger">{getErrorMessage(error)}</Notice> : null;
}
