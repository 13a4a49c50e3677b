import type { Endpoint, Page } from '@carrel/common/api/endpoint';
import {
  getOpeningEndpoint,
  listApplicantsEndpoint,
  listAppliedOpeningsEndpoint,
  listPostedOpeningsEndpoint,
  listRankedOpeningsEndpoint,
  type Applicant,
  type PageCursor,
} from '@carrel/common/api/openings';
import { useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { z } from 'zod';
import { useAccount } from '../../contexts/AccountContext';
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
];

/**
 * Clients cannot listen to openings. A query with the returned options refetches on mount, when a
 * notice about an opening arrives, and when its screen returns into view with stale data.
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
  return { enabled: useIsInView(), refetchOnMount: 'always' } as const;
}

export function useOpening(openingId: string) {
  const options = useRefetchOptions(getOpeningEndpoint);
  return useEndpointQuery(getOpeningEndpoint, { openingId }, { ...options, staleTime: 0 });
}

export type PagedEndpoint<Item> = Endpoint<z.ZodType, z.ZodType<Page<Item, unknown>>>;

/** `data` is the items of every page loaded so far. */
export function usePagedItems<Item>(endpoint: PagedEndpoint<Item>, input: object = {}) {
  const { goals } = useAccount().profile;

  async function fetchPage(cursor: unknown): Promise<Page<Item, unknown>> {
    const page = await callEndpoint(endpoint, { ...input, cursor });
    // The server bounds its reads, so a page before the end can be empty.
    return page.items.length === 0 && page.nextCursor ? fetchPage(page.nextCursor) : page;
  }

  return useInfiniteQuery({
    ...useRefetchOptions(endpoint),
    // The ranking and its cursors depend on the viewer's goals.
    queryKey: [endpoint.path, input, goals],
    queryFn: ({ pageParam }: { pageParam: unknown }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

/** Edits the cached list, because a refetch after each decision would reload every page. */
export function useRemovePendingApplicant(openingId: string, applicationId: string) {
  const queryClient = useQueryClient();
  const { path } = listApplicantsEndpoint;
  const omitApplicant = (page: Page<Applicant, PageCursor>) => ({
    ...page,
    items: page.items.filter((applicant) => applicant.applicationId !== applicationId),
  });
  return () => {
    queryClient.setQueriesData<InfiniteData<Page<Applicant, PageCursor>>>(
      { queryKey: [path, { openingId, state: 'pending' }] },
      (data) => data && { ...data, pages: data.pages.map(omitApplicant) },
    );
    void queryClient.invalidateQueries({ queryKey: [path], refetchType: 'none' });
  };
}
