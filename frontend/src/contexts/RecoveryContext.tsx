import type { InitialState } from '@react-navigation/native';
import { createContext, Fragment, useMemo, useState, type PropsWithChildren } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { clearCachedAccountData } from '../services/accountStorage';

interface Recovery {
  restartApp: (navigationState?: InitialState) => Promise<void>;
  /** The screens that were open before the restart, until the navigator has reopened them. */
  savedNavigationState: InitialState | undefined;
  clearNavigationState: () => void;
}

const RecoveryContext = createContext<Recovery | null>(null);

/**
 * A value that crashed a screen can be held by storage, the query cache or any provider, so
 * recovery clears the first and remounts the others.
 */
export function RecoveryProvider({ children }: PropsWithChildren) {
  const [restartCount, setRestartCount] = useState(0);
  const [savedNavigationState, setSavedNavigationState] = useState<InitialState>();
  const recovery = useMemo(
    (): Recovery => ({
      async restartApp(navigationState) {
        // A restart can still help when storage itself is what fails.
        await clearCachedAccountData().catch(() => undefined);
        setSavedNavigationState(navigationState);
        setRestartCount((count) => count + 1);
      },
      savedNavigationState,
      clearNavigationState: () => setSavedNavigationState(undefined),
    }),
    [savedNavigationState],
  );
  return (
    <RecoveryContext value={recovery}>
      <Fragment key={restartCount}>{children}</Fragment>
    </RecoveryContext>
  );
}

export const useRecovery = () => useRequiredContext(RecoveryContext);
