import { callHeartbeatEndpoint } from '@carrel/common/api/calls';
import { HEARTBEAT_INTERVAL_MS } from '@carrel/common/entities/call';
import { useEffect } from 'react';
import { callEndpoint } from '../../services/apiClient';

/** Tells the server that this member is still in the call. */
export function useCallHeartbeat(callId: string): void {
  useEffect(() => {
    const timer = setInterval(() => {
      // The timeout spans several intervals, so the next heartbeat replaces a failed one.
      callEndpoint(callHeartbeatEndpoint, { callId }).catch(() => undefined);
    }, HEARTBEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [callId]);
}
