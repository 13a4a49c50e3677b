import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useSession } from '../contexts/SessionContext';
import { subscribeToSource, type LiveSource } from '../services/liveSources';

/** The latest value of `source`: undefined while it loads, or when `source` is null. */
export function useLiveData<Value>(source: LiveSource<Value> | null): Value | undefined {
  const { storage } = useSession();
  const key = source?.key;
  const storageKey = source?.isPersisted ? key : undefined;
  const storedValue = useMemo(
    () => (storageKey ? storage.read<Value>(storageKey) : undefined),
    [storage, storageKey],
  );
  const [latest, setLatest] = useState<{ key: string; value: Value }>();

  const subscribe = useEffectEvent(() => {
    if (!source) return undefined;
    return subscribeToSource(source, (value) => {
      setLatest({ key: source.key, value });
      if (source.isPersisted) storage.writeCache(source.key, value);
    });
  });
  useEffect(() => subscribe(), [key]);

  return latest && latest.key === key ? latest.value : storedValue;
}
