import { convertTimestamps } from '@carrel/common/timestamps';
import {
  getFirestore,
  GrpcStatus,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

const DELETE_BATCH_SIZE = 400;

/** A typed collection whose documents are read with Dates in place of Timestamps. */
export function getCollection<Entity extends DocumentData>(
  path: string,
): CollectionReference<Entity> {
  return getFirestore()
    .collection(path)
    .withConverter<Entity>({
      toFirestore: (entity: DocumentData) => entity,
      fromFirestore: (snapshot) => convertTimestamps(snapshot.data()) as Entity,
    });
}

export async function readDocument<Entity>(
  reference: DocumentReference<Entity>,
  transaction?: Transaction,
): Promise<Entity | undefined> {
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.data();
}

/** Reads in one round trip and omits the documents that do not exist. */
export async function readDocuments<Entity>(
  references: DocumentReference<Entity>[],
): Promise<Entity[]> {
  if (references.length === 0) return [];
  const snapshots = await getFirestore().getAll(...(references as DocumentReference[]));
  return snapshots.filter(({ exists }) => exists).map((snapshot) => snapshot.data() as Entity);
}

export async function readQuery<Entity>(
  query: Query<Entity>,
  transaction?: Transaction,
): Promise<Entity[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}

/** Yields the results of an unordered `query`, holding at most `batchSize` in memory. */
export async function* readQueryInBatches<Entity>(
  query: Query<Entity>,
  batchSize: number,
): AsyncGenerator<Entity[]> {
  let batchQuery = query.limit(batchSize);
  for (;;) {
    const { docs } = await batchQuery.get();
    yield docs.map((document) => document.data());
    if (docs.length < batchSize) return;
    batchQuery = batchQuery.startAfter(docs.at(-1));
  }
}

export function runTransaction<Result>(run: (transaction: Transaction) => Promise<Result>) {
  return getFirestore().runTransaction(run);
}

export function createBatch() {
  return getFirestore().batch();
}

export async function deleteQueryResults<Entity>(query: Query<Entity>): Promise<void> {
  const { docs } = await query.select().limit(DELETE_BATCH_SIZE).get();
  if (docs.length === 0) return;
  const batch = createBatch();
  for (const document of docs) batch.delete(document.ref);
  await batch.commit();
  if (docs.length === DELETE_BATCH_SIZE) await deleteQueryResults(query);
}

/** Awaits a write that creates a document; returns false if the document already existed. */
export async function tryCreate(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS)
      return false;
    throw error;
  }
}
