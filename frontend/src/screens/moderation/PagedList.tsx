import type { Endpoint } from '@carrel/common/api/endpoint';
import type { Page } from '@carrel/common/entities/moderation';
import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { QueryView } from '../../components/QueryView';
import { callEndpoint } from '../../services/apiClient';
import { SPACING } from '../../utils/theme';

interface PagedListProps<Item> {
  endpoint: Endpoint<z.ZodType<unknown, { cursor?: string | null }>, z.ZodType<Page<Item>>>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
}

/** Loads the next page of `endpoint` when the end of the list scrolls into view. */
export function PagedList<Item>({
  endpoint,
  getKey,
  renderItem,
  emptyState,
}: PagedListProps<Item>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const query = useInfiniteQuery({
    queryKey: [endpoint.path],
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) => callEndpoint(endpoint, { cursor: pageParam }),
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  });

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  function refreshPages() {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  function renderFooter() {
    if (query.isFetchingNextPage) return <LoadingState />;
    const retry = query.isFetchNextPageError ? loadNextPage : refreshPages;
    return query.error && <ErrorState error={query.error} onRetry={retry} />;
  }

  return (
    <QueryView query={query}>
      {({ pages }) => (
        <FlashList
          testID="paged-list"
          tabIndex={0}
          data={pages.flatMap((page) => page.items)}
          keyExtractor={getKey}
          renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
          ListEmptyComponent={emptyState}
          ListFooterComponent={renderFooter()}
          // By default, a new first item would be inserted above the viewport, out of sight.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={loadNextPage}
          refreshing={isRefreshing}
          onRefresh={refreshPages}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
