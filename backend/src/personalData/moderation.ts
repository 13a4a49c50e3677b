import { addMilliseconds, DAY_MS } from '@carrel/common/duration';
import { getFirestore } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { getAuditLog, isVisibleToSubject, queryAuditEntriesAbout } from '../models/auditLog';
import { listAddressHashes } from '../models/bans';
import { deleteQueryResults, readQuery } from '../models/database';
import { getReports, queryReportsAbout } from '../models/reports';
import { findUser } from '../models/users';
import type { PersonalDataSource } from './source';

const OPEN_REPORT_RETENTION_MS = 28 * DAY_MS;

function queryReportsBy(userId: string) {
  return getReports().where('reporterId', '==', userId);
}

/** Deletes decided reports, and gives open ones a deadline by which a moderator can still act. */
async function purgeReports(userId: string, context: BackendContext): Promise<void> {
  const [user, filedReports, receivedReports] = await Promise.all([
    findUser(userId),
    readQuery(queryReportsBy(userId)),
    readQuery(queryReportsAbout(userId)),
  ]);
  const addressHashes = user ? await listAddressHashes(context, user) : [];
  const requestedAt = user?.deletionRequestedAt ?? context.now;
  const deadline = addMilliseconds(requestedAt, OPEN_REPORT_RETENTION_MS);
  for (const report of [...filedReports, ...receivedReports]) {
    const reference = getReports().doc(report.id);
    if (report.state !== 'open' || deadline <= context.now) {
      await reference.delete();
      continue;
    }
    // A resumed purge may have deleted the Auth record, so the first run's hashes stand.
    const needsHashes = report.targetUserId === userId && report.targetAddressHashes.length === 0;
    await reference.update({
      expiresAt: report.expiresAt && report.expiresAt < deadline ? report.expiresAt : deadline,
      ...(needsHashes && { targetAddressHashes: addressHashes }),
    });
  }
}

export const reportsSource: PersonalDataSource = {
  name: 'reports',
  // Reports about the person would identify their reporters, and evidence is someone else's text.
  async exportData(userId) {
    const reports = await readQuery(queryReportsBy(userId));
    return reports.map(({ reason, note, state, createdAt }) => ({
      reason,
      note,
      state,
      createdAt,
    }));
  },
  purgeData: purgeReports,
};

export const auditLogSource: PersonalDataSource = {
  name: 'moderationHistory',
  async exportData(userId) {
    const entries = await readQuery(queryAuditEntriesAbout(userId));
    return entries
      .filter(isVisibleToSubject)
      .map(({ action, reason, note, createdAt }) => ({ action, reason, note, createdAt }));
  },
  async purgeData(userId) {
    await deleteQueryResults(queryAuditEntriesAbout(userId));
    // A moderator's decisions are other people's history, so they stay without author and note.
    const { docs } = await getAuditLog().where('moderatorId', '==', userId).select().get();
    const writer = getFirestore().bulkWriter();
    const writes = docs.map(({ ref }) => writer.update(ref, { moderatorId: null, note: '' }));
    await Promise.all([...writes, writer.close()]);
  },
};
