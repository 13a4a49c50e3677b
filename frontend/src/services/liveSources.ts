import { convertTimestamps } from '@carrel/common/timestamps';
import {
  collection,
  doc,
  onSnapshot,
  query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  type Unsubscribe,
} from 'firebase/firestore';
import { getRetryDelayMs } from './backoff';
import { setListenerFailed, watchResume } from './connectivity';
import { getDatabase } from './firestore';

/** A description of a Firestore listener, for `useLiveData`. */
export interface LiveSource<Value> {
  /** Identifies the listener; two sources with one key must describe the same data. */
  key: string;
  /** Whether the device keeps the latest value, to show at start-up and offline. */
  isPersisted?: boolean;
  attach(onValue: (value: Value) => void, onError: () => void): Unsubscribe;
}

type SourceOptions = Pick<LiveSource<unknown>, 'isPersisted'> & { path: string };

export function toEntity<Entity>(snapshot: QueryDocumentSnapshot): Entity {
  return convertTimestamps({
    id: snapshot.id,
    ...snapshot.data({ serverTimestamps: 'estimate' }),
  }) as Entity;
}

/** Offline, the SDK reports its empty cache as a result, which must not replace stored data. */
function skipUntilSynced<Snapshot extends { metadata: { fromCache: boolean } }>(
  onSnapshotSynced: (snapshot: Snapshot) => void,
) {
  let hasSynced = false;
  return (snapshot: Snapshot) => {
    hasSynced ||= !snapshot.metadata.fromCache;
    if (hasSynced) onSnapshotSynced(snapshot);
  };
}

/** Emits null while the document does not exist. */
export function createDocumentSource<Entity>({
  path,
  isPersisted,
}: SourceOptions): LiveSource<Entity | null> {
  return {
    key: path,
    isPersisted,
    attach: (onValue, onError) =>
      onSnapshot(
        doc(getDatabase(), path),
        { includeMetadataChanges: true },
        skipUntilSynced((snapshot) =>
          onValue(snapshot.exists() ? toEntity<Entity>(snapshot) : null),
        ),
        onError,
      ),
  };
}

interface QuerySourceOptions<Entity> extends SourceOptions {
  key: string;
  constraints: QueryConstraint[];
  convert?: (snapshot: QueryDocumentSnapshot) => Entity;
}

export function createQuerySource<Entity>(
  options: QuerySourceOptions<Entity>,
): LiveSource<Entity[]> {
  const { key, path, constraints, isPersisted, convert = toEntity<Entity> } = options;
  return {
    key,
    isPersisted,
    attach(onValue, onError) {
      // Unchanged documents keep their object identity, so that memoised rows skip rendering.
      let entitiesById: Map<string, Entity> | undefined;
      return onSnapshot(
        query(collection(getDatabase(), path), ...constraints),
        { includeMetadataChanges: true },
        skipUntilSynced((snapshot) => {
          const changes = snapshot.docChanges({ includeMetadataChanges: true });
          // Every reconnect raises snapshots in which only `fromCache` differs.
          if (entitiesById && changes.length === 0) return;
          for (const change of changes) entitiesById?.delete(change.doc.id);
          entitiesById = new Map(
            snapshot.docs.map((document) => [
              document.id,
              entitiesById?.get(document.id) ?? convert(document),
            ]),
          );
          onValue([...entitiesById.values()]);
        }),
        onError,
      );
    },
  };
}

/** Firestore cancels a listener that errors, so this attaches a new one: with back-off, or at once on resume. */
export function subscribeToSource<Value>(
  source: LiveSource<Value>,
  onValue: (value: Value) => void,
): () => void {
  const listenerId = Symbol(source.key);
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let detach = source.attach(handleValue, handleError);

  function handleValue(value: Value) {
    failureCount = 0;
    setListenerFailed(listenerId, false);
    onValue(value);
  }

  function handleError() {
    setListenerFailed(listenerId, true);
    retryTimer = setTimeout(reattach, getRetryDelayMs(failureCount++));
  }

  function reattach() {
    clearTimeout(retryTimer);
    detach();
    detach = source.attach(handleValue, handleError);
  }

  const stopWatchingResume = watchResume(() => failureCount > 0 && reattach());
  return () => {
    clearTimeout(retryTimer);
    stopWatchingResume();
    detach();
    setListenerFailed(listenerId, false);
  };
}
