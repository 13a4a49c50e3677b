import { SECOND_MS } from '@carrel/common/duration';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  getCurrentPosition,
  getLocationPermission,
  requestLocationPermission,
  type LocationPermission,
} from '../services/location';

const PERMISSION_QUERY_KEY = ['locationPermission'];
const POSITION_INTERVAL_MS = 30 * SECOND_MS;

/**
 * The device's position, shared by every caller and refreshed while the app is in the foreground.
 * Only `requestPermission` prompts. While `isEnabled` is false, the position is not read.
 */
export function usePosition({ isEnabled = true } = {}) {
  const queryClient = useQueryClient();
  // Always stale, so that it is read again on the return from Settings.
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: getLocationPermission,
    staleTime: 0,
  });
  const isGranted = permission === 'granted';
  const positionQuery = useQuery({
    queryKey: ['position'],
    queryFn: getCurrentPosition,
    enabled: isEnabled && isGranted,
    staleTime: POSITION_INTERVAL_MS,
    refetchInterval: POSITION_INTERVAL_MS,
  });

  async function requestPermission(): Promise<LocationPermission> {
    const result = await requestLocationPermission();
    await queryClient.cancelQueries({ queryKey: PERMISSION_QUERY_KEY });
    queryClient.setQueryData(PERMISSION_QUERY_KEY, result);
    return result;
  }

  return {
    /** Undefined until the system has answered. */
    permission,
    requestPermission,
    position: (isGranted && positionQuery.data) || null,
    /** True when permission is granted but the last attempt failed, as with location turned off. */
    isUnavailable: isGranted && positionQuery.errorUpdatedAt > positionQuery.dataUpdatedAt,
    refreshPosition: () => void positionQuery.refetch(),
  };
}
