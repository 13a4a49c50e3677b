import { MINUTE_MS } from '@carrel/common/duration';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';

function createQueryClient(): QueryClient {
  return new QueryClient({
    // The API client retries. Offline, a request fails with a message instead of pausing silently.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: MINUTE_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Mounted once per account, so that no cached reply outlives a sign-out. */
export function QueryProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
