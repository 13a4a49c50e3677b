import type { User } from '@carrel/common/entities/user';
import { FirebaseAuthError, getAuth, type UserRecord } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection, readDocument } from './database';

/** The holder of a valid token, who may have no account documents yet. */
export interface AuthUser {
  userId: string;
  email: string | null;
}

export interface StoredUser extends User {
  /** Of the address at sign-up, because a client can change or delete its own Auth record. */
  addressHash: string;
}

export const getUsers = () => getCollection<StoredUser>('users');

export function findUser(userId: string, transaction?: Transaction) {
  return readDocument(getUsers().doc(userId), transaction);
}

/** A rejection handler for Auth calls whose user may not exist. */
export function ignoreMissingAuthUser(error: unknown): undefined {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return undefined;
  throw error;
}

export function findAuthRecord(userId: string): Promise<UserRecord | undefined> {
  return getAuth().getUser(userId).catch(ignoreMissingAuthUser);
}
