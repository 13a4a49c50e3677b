import { listSlotsEndpoint } from '@carrel/common/api/officeHours';
import { useEndpointQuery } from '../../hooks/useEndpoint';

/** Refetches on every mount, because other students book and cancel at any time. */
export function useFreeSlots(connectionId: string) {
  return useEndpointQuery(listSlotsEndpoint, { connectionId }, { staleTime: 0 });
}
