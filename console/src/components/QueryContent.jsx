import { Button, Skeleton, Stack } from '@mantine/core';
import { IoAlertCircleOutline, IoCompassOutline } from 'react-icons/io5';

import { getErrorMessage } from '../api/errorMessages';
import EmptyPlaceholder from './EmptyPlaceholder';

const SKELETON_ROW_COUNT = 4;

/** Calls `children` with the query's data, and shows the loading or error state until it has some. */
export default function QueryContent({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.error?.code === 'not_found') {
    return (
      <EmptyPlaceholder
        icon={IoCompassOutline}
        title="This no longer exists"
        message="It was deleted, or the link is wrong."
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyPlaceholder
        icon={IoAlertCircleOutline}
        tone="danger"
        title="Could not load this"
        message={getErrorMessage(query.error)}
      >
        <Button onClick={() => query.refetch()}>Retry</Button>
      </EmptyPlaceholder>
    );
  }
  return (
    <Stack role="progressbar" aria-label="Loading" gap="sm" p="md">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} height={44} radius="md" />
      ))}
    </Stack>
  );
}
