// Replaces the parts of `firebase/firestore` that the rendered screens call. A reference is its
// path, and a query returns its whole collection in insertion order.

const documentsByPath = new Map<string, object>();
const listeners = new Set<{ path: string; onNext: (snapshot: object) => void }>();

const METADATA = { fromCache: false, hasPendingWrites: false };

const getParentPath = (path: string) => path.slice(0, path.lastIndexOf('/'));

function convertDates(value: unknown): unknown {
  if (value instanceof Date) return { toDate: () => value };
  if (Array.isArray(value)) return value.map(convertDates);
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, convertDates(field)]),
  );
}

function buildDocumentSnapshot(path: string) {
  const data = documentsByPath.get(path);
  return {
    id: path.split('/').at(-1),
    metadata: METADATA,
    exists: () => data !== undefined,
    data: () => convertDates(data),
  };
}

function buildSnapshot(path: string) {
  const isDocumentPath = path.split('/').length % 2 === 0;
  if (isDocumentPath) return buildDocumentSnapshot(path);
  const docs = [...documentsByPath.keys()]
    .filter((documentPath) => getParentPath(documentPath) === path)
    .map(buildDocumentSnapshot);
  return { metadata: METADATA, docs, docChanges: () => docs.map((doc) => ({ doc })) };
}

export function resetDocuments() {
  documentsByPath.clear();
}

export function writeDocument(path: string, data: object) {
  documentsByPath.set(path, data);
  for (const listener of listeners) {
    if ([path, getParentPath(path)].includes(listener.path))
      listener.onNext(buildSnapshot(listener.path));
  }
}

export function onSnapshot(path: string, _options: unknown, onNext: (snapshot: object) => void) {
  const listener = { path, onNext };
  listeners.add(listener);
  onNext(buildSnapshot(path));
  return () => void listeners.delete(listener);
}

export const setDoc = async (path: string, data: object) => writeDocument(path, data);
export const doc = (_database: unknown, ...segments: string[]) => segments.join('/');
export const collection = (_database: unknown, path: string) => path;
export const query = (path: string) => path;
export const serverTimestamp = () => new Date();

const doNothing = () => undefined;

export {
  doNothing as documentId,
  doNothing as initializeFirestore,
  doNothing as limit,
  doNothing as orderBy,
  doNothing as where,
};
