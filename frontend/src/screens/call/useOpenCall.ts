import { useAdapters } from '../../contexts/AdaptersContext';
import { useConnections } from '../../contexts/ConnectionsContext';
import { useSession } from '../../contexts/SessionContext';
import { useLiveData } from '../../hooks/useLiveData';
import { getOpenCallsSource } from '../../services/calls';

/** The ringing or active call, unless this device left it or another device is placing it. */
export function useOpenCall(joinedCallId: string | undefined, leftCallId: string | undefined) {
  const { userId } = useSession();
  const { callTransport } = useAdapters();
  const call = useLiveData(callTransport ? getOpenCallsSource(userId) : null)?.[0];
  const connection = useConnections()?.find(({ id }) => id === call?.connectionId);
  if (!call || connection?.state !== 'active') return null;
  const isOutgoing = call.state === 'ringing' && call.callerId === userId;
  if (call.id !== joinedCallId && (isOutgoing || call.id === leftCallId)) return null;
  return { call, connection };
}
