import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import ActionButton from './ActionButton';
import QueryContent from './QueryContent';
import useQueryRefresh from './useQueryRefresh';

function ItemGap() {
  return <View style={styles.gap} />;
}

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  const colors = useColors();
  if (query.isFetchingNextPage)
    return <ActivityIndicator color={colors.foregroundSecondary} style={styles.footer} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <ActionButton
      variant="text"
      icon="refresh"
      label={t('actions.retry')}
      onPress={() => query.fetchNextPage()}
    />
  );
}

/** Returns the handler of `onEndReached`, which fires once, so a call during a refetch is deferred. */
function useNextPageLoader({ hasNextPage, isRefetching, isFetching, isFetchNextPageError, fetchNextPage }) {
  const isDeferred = useRef(false);

  function loadNextPage() {
    isDeferred.current = isRefetching;
    if (hasNextPage && !isFetching && !isFetchNextPageError) fetchNextPage();
  }

  useEffect(() => {
    if (isDeferred.current) loadNextPage();
  });

  return loadNextPage;
}

/** The list of a `usePagedQuery`, with every state. `header` scrolls with it and stays in all states. */
export default function PagedList({
  query,
  header,
  empty,
  skeleton,
  bottomPadding = spacing.lg,
  ...listProps
}) {
  const refreshControl = useQueryRefresh(query);
  const loadNextPage = useNextPageLoader(query);
  const isEmpty = !query.data?.length;

  return (
    <FlashList
      data={query.data}
      keyExtractor={(item) => item.id}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        flexGrow: isEmpty ? 1 : 0,
        paddingHorizontal: spacing.lg,
        paddingBottom: bottomPadding,
      }}
      ItemSeparatorComponent={ItemGap}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        <QueryContent query={query} skeleton={skeleton}>
          {() => empty}
        </QueryContent>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  gap: { height: spacing.md },
  footer: { padding: spacing.lg },
});
