import type { GoalId } from '@carrel/common/goals';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection, readDocument } from './database';

/** `openings/{id}`: server-only. */
export interface Opening {
  id: string;
  professorId: string;
  title: string;
  description: string;
  goals: GoalId[];
  questions: string[];
  seatCount: number;
  deadline: Date;
  createdAt: Date;
}

export const getOpenings = () => getCollection<Opening>('openings');

export function findOpening(openingId: string, transaction?: Transaction) {
  return readDocument(getOpenings().doc(openingId), transaction);
}
