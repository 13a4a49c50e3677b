import { createContext, Fragment, useCallback, useState, type PropsWithChildren } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { clearCachedAccountData } from '../services/accountStorage';

const RecoveryContext = createContext<(() => Promise<void>) | null>(null);

/**
 * A value that crashed a screen can be held by storage, the query cache or any provider, so
 * recovery clears the first and remounts the others.
 */
export function RecoveryProvider({ children }: PropsWithChildren) {
  const [restartCount, setRestartCount] = useState(0);
  const restartApp = useCallback(async () => {
    // A restart can still help when storage itself is what fails.
    await clearCachedAccountData().catch(() => undefined);
    setRestartCount((count) => count + 1);
  }, []);
  return (
    <RecoveryContext value={restartApp}>
      <Fragment key={restartCount}>{children}</Fragment>
    </RecoveryContext>
  );
}

export const useRestartApp = () => useRequiredContext(RecoveryContext);
