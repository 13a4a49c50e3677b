import type { Connection } from '@carrel/common/entities/connection';
import { createContext, use, type PropsWithChildren } from 'react';
import { useLiveData } from '../hooks/useLiveData';
import { getConnectionsSource } from '../services/connections';
import { useSession } from './SessionContext';

const ConnectionsContext = createContext<Connection[] | undefined>(undefined);

export function ConnectionsProvider({ children }: PropsWithChildren) {
  const connections = useLiveData(getConnectionsSource(useSession().userId));
  return <ConnectionsContext value={connections}>{children}</ConnectionsContext>;
}

/** All of the member's connections, in any state; undefined while they load. */
export const useConnections = () => use(ConnectionsContext);

export function useConnectionWith(partnerId: string | undefined): Connection | undefined {
  return useConnections()?.find(({ memberIds }) =>
    memberIds.some((memberId) => memberId === partnerId),
  );
}
