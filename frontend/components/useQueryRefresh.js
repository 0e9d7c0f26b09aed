import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '../api/queryClient';
import { showErrorToast } from '../stores/toastStore';
import { useColors } from '../theme/useColors';

/** Refetches a stale `query` when its screen regains focus, and returns its pull-to-refresh control. */
export default function useQueryRefresh(query) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const latestQuery = useRef(query);

  useEffect(() => {
    latestQuery.current = query;
  });

  useFocusEffect(
    useCallback(() => {
      if (latestQuery.current?.isStale) latestQuery.current.refetch({ cancelRefetch: false });
    }, []),
  );

  async function refreshQuery() {
    setIsRefreshing(true);
    const { error, data } = await query.refetch();
    setIsRefreshing(false);
    if (error && data !== undefined) showErrorToast(error);
  }

  if (!query) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshQuery}
      tintColor={colors.foregroundSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.cardBackground}
    />
  );
}
