import type { DocumentReference, Query } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { deleteQueryResults, readDocument, readQuery } from '../models/database';

/** One kind of data about a person: how it joins their export and how it is purged. */
export interface PersonalDataSource {
  /** The key in the export file. */
  name: string;
  /** Omitted for internal data, and for data that would disclose something about another person. */
  exportData?: (userId: string) => Promise<unknown>;
  /** Must be idempotent: an interrupted purge starts again from the first source. */
  purgeData: (userId: string, context: BackendContext) => Promise<unknown>;
}

export function defineDocumentSource<Entity>(
  name: string,
  getReference: (userId: string) => DocumentReference<Entity>,
): PersonalDataSource {
  return {
    name,
    exportData: async (userId) => (await readDocument(getReference(userId))) ?? null,
    purgeData: (userId) => getReference(userId).delete(),
  };
}

export function defineQuerySource<Entity>(
  name: string,
  getQuery: (userId: string) => Query<Entity>,
): PersonalDataSource {
  return {
    name,
    exportData: (userId) => readQuery(getQuery(userId)),
    purgeData: (userId) => deleteQueryResults(getQuery(userId)),
  };
}
