import type { Notice } from '@carrel/common/entities/notice';
import { getCollection } from './database';

interface StoredNotice extends Notice {
  /** When the digest job next considers this notice; null once it has been mailed or read. */
  digestDueAt: Date | null;
}

export const getNotices = () => getCollection<StoredNotice>('notices');
