import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../api/queryClient';
import { getErrorMessage } from '../utils/labels';
import EmptyPlaceholder from './EmptyPlaceholder';
import Skeleton from './Skeleton';

/** Whether the server reports the resource as missing: hidden, deleted or across a block. */
export function isResourceMissing(query) {
  return query.error?.status === 404;
}

/** Returns the data of `query`, without the cached copy of a missing resource. */
export function getAvailableData(query) {
  return isResourceMissing(query) ? undefined : query.data;
}

/** Calls `children` with the query's data, and shows the loading, offline or error state until it has some. */
export default function QueryContent({ query, skeleton = <Skeleton />, children }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isResourceMissing(query))
    return <EmptyPlaceholder icon="eye-off-outline" tone="neutral" title={getErrorMessage(query.error)} />;
  if (query.data !== undefined) return children(query.data);
  // A failed query is refetched on reconnect, as a paused one is.
  if (query.isPaused || (query.isError && !isOnline)) {
    return (
      <EmptyPlaceholder
        icon="cloud-offline-outline"
        tone="warning"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyPlaceholder
        icon="alert-circle-outline"
        tone="danger"
        title={t('loadFailed')}
        message={getErrorMessage(query.error)}
        actionLabel={t('actions.retry')}
        onAction={() => query.refetch()}
      />
    );
  }
  return skeleton;
}
