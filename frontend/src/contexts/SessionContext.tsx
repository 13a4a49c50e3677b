import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { openAccountStorage, type AccountStorage } from '../services/accountStorage';
import { startDatabaseSession } from '../services/firestore';

interface Session {
  userId: string;
  storage: AccountStorage;
}

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({ userId, children }: PropsWithChildren<{ userId: string }>) {
  const [session, setSession] = useState<Session | null>(null);
  const [storageError, setStorageError] = useState<Error | null>(null);
  useEffect(() => {
    openAccountStorage(userId).then((storage) => setSession({ userId, storage }), setStorageError);
    return startDatabaseSession();
  }, [userId]);
  // The error boundary shows the recovery screen.
  if (storageError) throw storageError;
  return session && <SessionContext value={session}>{children}</SessionContext>;
}

export const useSession = () => useRequiredContext(SessionContext);
