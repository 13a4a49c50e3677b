import type { Endpoint } from '@carrel/common/api/endpoint';
import {
  getOpeningEndpoint,
  listApplicantsEndpoint,
  listAppliedOpeningsEndpoint,
  listPostedOpeningsEndpoint,
  listRankedOpeningsEndpoint,
  type Page,
} from '@carrel/common/api/openings';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { z } from 'zod';
import { useInbox } from '../../contexts/InboxContext';
import { useEndpointQuery } from '../../hooks/useEndpoint';
import { useIsInView } from '../../hooks/useIsInView';
import { callEndpoint } from '../../services/apiClient';

/** The replies that any change to an opening or an application makes stale. */
export const OPENING_QUERY_ENDPOINTS = [
  getOpeningEndpoint,
  listRankedOpeningsEndpoint,
  listAppliedOpeningsEndpoint,
  listPostedOpeningsEndpoint,
  listApplicantsEndpoint,
];

/**
 * Clients cannot listen to openings. A query with the returned options refetches when its screen
 * comes into view, and when a notice about an opening arrives.
 */
function useRefetchOptions({ path }: Endpoint) {
  const queryClient = useQueryClient();
  const latestNotice = useInbox().notices?.find(({ openingId }) => openingId !== null);
  const noticeTime = latestNotice?.createdAt.getTime();
  const handledTimeRef = useRef(noticeTime);
  useEffect(() => {
    if (noticeTime === handledTimeRef.current) return;
    handledTimeRef.current = noticeTime;
    void queryClient.invalidateQueries({ queryKey: [path] });
  }, [noticeTime, path, queryClient]);
  return { enabled: useIsInView(), staleTime: 0 };
}

export function useOpening(openingId: string) {
  return useEndpointQuery(getOpeningEndpoint, { openingId }, useRefetchOptions(getOpeningEndpoint));
}

export type PagedEndpoint<Item> = Endpoint<z.ZodType, z.ZodType<Page<Item, unknown>>>;

/** `data` is the items of every page loaded so far. */
export function usePagedItems<Item>(endpoint: PagedEndpoint<Item>, input: object = {}) {
  async function fetchPage(cursor: unknown): Promise<Page<Item, unknown>> {
    const page = await callEndpoint(endpoint, { ...input, cursor });
    // The server bounds its reads, so a page before the end can be empty.
    return page.items.length === 0 && page.nextCursor ? fetchPage(page.nextCursor) : page;
  }

  return useInfiniteQuery({
    ...useRefetchOptions(endpoint),
    queryKey: [endpoint.path, input],
    queryFn: ({ pageParam }: { pageParam: unknown }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
