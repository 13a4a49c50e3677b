import { buildEmptyProgress, type Progress } from '@carrel/common/entities/progress';
import { getCollection, readDocument } from './database';

export const getProgressDocuments = () => getCollection<Progress>('progress');

export async function getProgress(userId: string): Promise<Progress> {
  return (await readDocument(getProgressDocuments().doc(userId))) ?? buildEmptyProgress(userId);
}
