import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { watchResume } from '../services/connectivity';
import { getDatabase } from '../services/firestore';
import { deliverMessage } from '../services/messageDelivery';
import { Outbox } from '../services/outbox';
import { useSession } from './SessionContext';

const OutboxContext = createContext<Outbox | null>(null);

export function OutboxProvider({ children }: PropsWithChildren) {
  const { storage } = useSession();
  const [outbox] = useState(
    () => new Outbox(storage, (message) => deliverMessage(getDatabase(), message)),
  );
  useEffect(() => {
    outbox.flush();
    const stopWatching = watchResume(() => outbox.flush());
    return () => {
      stopWatching();
      outbox.stop();
    };
  }, [outbox]);
  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

export const useOutbox = () => useRequiredContext(OutboxContext);
