import type { AuditEntryView, ModeratorAction } from '@carrel/common/entities/moderation';
import type { ReportReason } from '@carrel/common/entities/user';
import type { Transaction } from 'firebase-admin/firestore';
import { loadPersonaLookup } from './caseParties';
import { getCollection, readQuery } from './database';
import { createSortKey, PAGE_SIZE, readPage } from './paging';

const HISTORY_ACTIONS: ModeratorAction[] = [
  'dismiss',
  'warn',
  'ban',
  'liftBan',
  'approve',
  'reject',
];

interface AuditEntry {
  id: string;
  action: ModeratorAction;
  /** Null for the operator's command, and after the moderator's purge. */
  moderatorId: string | null;
  /** Null when the action follows the subject's purge. */
  subjectId: string | null;
  reason: ReportReason | null;
  note: string;
  createdAt: Date;
  sortKey: string;
}

type AuditDraft = Pick<AuditEntry, 'action' | 'moderatorId' | 'subjectId'> &
  Partial<Pick<AuditEntry, 'reason' | 'note'>>;

export const getAuditLog = () => getCollection<AuditEntry>('auditLog');

export function queryAuditEntriesAbout(subjectId: string) {
  return getAuditLog().where('subjectId', '==', subjectId);
}

/** Takes the action's own transaction, so that no action commits without its entry. */
export function addAuditEntry(transaction: Transaction, draft: AuditDraft, now: Date): void {
  const reference = getAuditLog().doc();
  transaction.create(reference, {
    id: reference.id,
    reason: null,
    note: '',
    ...draft,
    createdAt: now,
    sortKey: createSortKey(now, reference.id),
  });
}

async function loadEntryViews(entries: AuditEntry[]): Promise<AuditEntryView[]> {
  const getPersona = await loadPersonaLookup(
    entries.flatMap(({ moderatorId, subjectId }) => [moderatorId, subjectId]),
  );
  return entries.map((entry) => ({
    ...entry,
    moderator: getPersona(entry.moderatorId),
    subject: getPersona(entry.subjectId),
    createdAt: entry.createdAt.getTime(),
  }));
}

/** A person is never told of a report about them that was dismissed. */
export function isVisibleToSubject({ action }: AuditEntry): boolean {
  return action !== 'dismiss';
}

export async function listAuditLog(moderatorId: string, cursor: string | null) {
  const { items, nextCursor } = await readPage(
    getAuditLog().orderBy('sortKey', 'desc'),
    cursor,
    (entry) => entry.subjectId !== moderatorId || isVisibleToSubject(entry),
  );
  return { items: await loadEntryViews(items), nextCursor };
}

/** The latest decisions about one person, newest first. */
export async function getDecisionHistory(subjectId: string): Promise<AuditEntryView[]> {
  const entries = await readQuery(
    queryAuditEntriesAbout(subjectId)
      .where('action', 'in', HISTORY_ACTIONS)
      .orderBy('sortKey', 'desc')
      .limit(PAGE_SIZE),
  );
  return loadEntryViews(entries);
}
