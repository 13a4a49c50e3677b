import { useEffect, type PropsWithChildren } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { useIsForeground } from '../../hooks/useIsInView';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePosition } from '../../hooks/usePosition';
import { startSendingPings } from '../../services/map';

/** Shares a visible person's position on every screen, while the app is in the foreground. */
export function LocationHost({ children }: PropsWithChildren) {
  const { mapVisible } = useAccount().profile;
  const { permission } = usePosition({ isEnabled: false });
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const isSending = mapVisible && permission === 'granted' && isForeground && isOnline;
  useEffect(() => (isSending ? startSendingPings() : undefined), [isSending]);
  return children;
}
