import type { Endpoint, Page } from '@carrel/common/api/endpoint';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { PagedCardList } from '../../components/PagedCardList';
import { callEndpoint } from '../../services/apiClient';

interface PagedListProps<Item> {
  endpoint: Endpoint<z.ZodType<unknown, { cursor?: string | null }>, z.ZodType<Page<Item>>>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
}

/** A moderation queue, which is fetched again on every visit. */
export function PagedList<Item>({ endpoint, renderItem, ...props }: PagedListProps<Item>) {
  const query = useInfiniteQuery({
    queryKey: [endpoint.path],
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) => callEndpoint(endpoint, { cursor: pageParam }),
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    staleTime: 0,
  });
  return <PagedCardList {...props} query={query} renderCard={renderItem} />;
}
