import type { Endpoint } from '@carrel/common/api/endpoint';
import { useMutation, useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import type { z } from 'zod';
import { callEndpoint } from '../services/apiClient';

type QueryOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>;

/** The query key is `[endpoint.path, input]`. */
export function useEndpointQuery<Request extends z.ZodType, Reply extends z.ZodType>(
  endpoint: Endpoint<Request, Reply>,
  input: z.input<Request>,
  options?: QueryOptions<z.output<Reply>>,
) {
  return useQuery({
    ...options,
    queryKey: [endpoint.path, input],
    queryFn: () => callEndpoint(endpoint, input),
  });
}

interface MutationOptions<Input, Data> {
  /** Endpoints whose cached replies this mutation makes stale. */
  invalidates?: Endpoint[];
  onSuccess?: (data: Data, input: Input) => unknown;
  onError?: (error: Error) => unknown;
}

export function useEndpointMutation<Request extends z.ZodType, Reply extends z.ZodType>(
  endpoint: Endpoint<Request, Reply>,
  { invalidates = [], onSuccess, onError }: MutationOptions<z.input<Request>, z.output<Reply>> = {},
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: z.input<Request>) => callEndpoint(endpoint, input),
    onSuccess(data, input) {
      for (const { path } of invalidates) void queryClient.invalidateQueries({ queryKey: [path] });
      return onSuccess?.(data, input);
    },
    onError,
  });
}
