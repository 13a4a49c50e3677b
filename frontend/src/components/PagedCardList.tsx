import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { QueryView } from './QueryView';
import { useToast } from '../contexts/ToastContext';
import { SPACING } from '../utils/theme';

interface PagedCardListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
}

/** A FlatList rather than a FlashList, because cards hold state that recycling would carry over. */
export function PagedCardList<Item>(props: PagedCardListProps<Item>) {
  const { query, getKey, renderCard, header, emptyState } = props;
  const { showError } = useToast();
  // Background refetches must not show the pull indicator.
  const [isPulled, setIsPulled] = useState(false);

  function refreshList() {
    setIsPulled(true);
    void query
      .refetch({ throwOnError: true })
      .catch(showError)
      .finally(() => setIsPulled(false));
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError)
      void query.fetchNextPage();
  }

  function renderFooter() {
    if (query.isFetchingNextPage) return <LoadingState />;
    if (!query.isFetchNextPageError) return null;
    return <ErrorState error={query.error} onRetry={query.fetchNextPage} />;
  }

  return (
    <FlatList
      testID="paged-list"
      tabIndex={0}
      data={query.data}
      keyExtractor={getKey}
      renderItem={({ item }) => renderCard(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      ListFooterComponent={renderFooter()}
      refreshing={isPulled}
      onRefresh={refreshList}
      onEndReached={loadNextPage}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, padding: SPACING.md, paddingTop: SPACING.sm },
});
