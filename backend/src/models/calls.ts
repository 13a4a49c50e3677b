import { ApiError } from '@carrel/common/api/endpoint';
import { OPEN_CALL_STATES, type Call } from '@carrel/common/entities/call';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection, readDocument } from './database';

export const getCalls = () => getCollection<Call>('calls');

export function queryCallsOf(userId: string) {
  return getCalls().where('memberIds', 'array-contains', userId);
}

export function queryOpenCalls() {
  return getCalls().where('state', 'in', OPEN_CALL_STATES);
}

export function findCall(callId: string, transaction?: Transaction) {
  return readDocument(getCalls().doc(callId), transaction);
}

/** Throws the same error whether the call is missing or belongs to other people. */
export async function getOwnCall(userId: string, callId: string, transaction?: Transaction) {
  const call = await findCall(callId, transaction);
  if (!call?.memberIds.includes(userId)) throw new ApiError('not_found');
  return call;
}
