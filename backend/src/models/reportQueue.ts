import { ApiError } from '@carrel/common/api/endpoint';
import type { ReportDecision, ReportDetails } from '@carrel/common/api/moderation';
import type { Persona } from '@carrel/common/entities/connection';
import type { ReportSummary } from '@carrel/common/entities/moderation';
import type { Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { runTransactionWithEvents } from '../notifications/pendingEvents';
import { addAuditEntry, getDecisionHistory } from './auditLog';
import { banAddresses, enforceBan, recordBan } from './bans';
import { loadPersonaLookup } from './caseParties';
import { readDocument } from './database';
import { readPage } from './paging';
import { getReports, queryReportsAbout, type Report } from './reports';
import { findUser, getUsers } from './users';

export interface ReportAccess {
  moderatorId: string;
  reportId: string;
}

type ReportRuling = ReportAccess & { decision: ReportDecision };

function canAccessReport(report: Report, moderatorId: string, now: Date): boolean {
  const isOwnCase = [report.reporterId, report.targetUserId].includes(moderatorId);
  return !isOwnCase && (report.expiresAt === null || report.expiresAt > now);
}

/** Throws the same error whether the report is missing or is the moderator's own case. */
async function getAccessibleReport(
  { moderatorId, reportId }: ReportAccess,
  now: Date,
  transaction?: Transaction,
): Promise<Report> {
  const report = await readDocument(getReports().doc(reportId), transaction);
  if (!report || !canAccessReport(report, moderatorId, now)) throw new ApiError('not_found');
  return report;
}

function toReportSummary(report: Report, targetPersona: Persona | null): ReportSummary {
  const { id, reason, note, reporter, target, createdAt } = report;
  return { id, reason, note, reporter, target, targetPersona, createdAt: createdAt.getTime() };
}

export async function listOpenReports(moderatorId: string, cursor: string | null, now: Date) {
  const { items, nextCursor } = await readPage(
    getReports().where('state', '==', 'open').orderBy('sortKey'),
    cursor,
    (report) => canAccessReport(report, moderatorId, now),
  );
  const getPersona = await loadPersonaLookup(items.map((report) => report.targetUserId));
  return {
    items: items.map((report) => toReportSummary(report, getPersona(report.targetUserId))),
    nextCursor,
  };
}

export async function getOpenReport(access: ReportAccess, now: Date): Promise<Report> {
  const report = await getAccessibleReport(access, now);
  if (report.state !== 'open') throw new ApiError('not_found');
  return report;
}

export async function getReportDetails(access: ReportAccess, now: Date): Promise<ReportDetails> {
  const report = await getOpenReport(access, now);
  const { targetUserId } = report;
  const [getPersona, history, openReports] = await Promise.all([
    loadPersonaLookup([targetUserId]),
    getDecisionHistory(targetUserId),
    queryReportsAbout(targetUserId).where('state', '==', 'open').count().get(),
  ]);
  return {
    ...toReportSummary(report, getPersona(targetUserId)),
    evidence: report.evidence.map((item) => ({
      ...item,
      writtenAt: item.writtenAt?.getTime() ?? null,
    })),
    history,
    openReportCount: openReports.data().count,
  };
}

/** Closes `report` and writes its sanction. Returns the notices that the decision calls for. */
async function recordDecision(
  context: BackendContext,
  transaction: Transaction,
  report: Report,
  { moderatorId, decision }: ReportRuling,
) {
  const { now } = context;
  const { action, reason, note } = { reason: report.reason, note: '', ...decision };
  const target = await findUser(report.targetUserId, transaction);
  const reporter = await findUser(report.reporterId, transaction);
  // A warning must not replace the explanation of a ban.
  const isWarned = action === 'warn' && target?.status === 'active';
  if (isWarned) {
    transaction.update(getUsers().doc(target.id), {
      sanction: { kind: 'warning', reason, note, createdAt: now },
    });
  }
  if (action === 'ban') {
    if (target) await recordBan(context, transaction, target.id, { reason, note });
    else banAddresses(transaction, report.targetAddressHashes, now);
  }
  transaction.update(getReports().doc(report.id), {
    state: action === 'dismiss' ? 'dismissed' : 'actioned',
    action,
    // A report that outlived a party's purge was kept only for this decision.
    expiresAt: report.expiresAt === null ? null : now,
  });
  const subject = target ? { subjectId: target.id, note } : { subjectId: null };
  addAuditEntry(transaction, { action, moderatorId, reason, ...subject }, now);

  const outcome = action === 'dismiss' ? 'reportDismissed' : 'reportActioned';
  return [
    // A notice for a purged reporter would have no account to be purged with.
    ...(reporter ? [{ userId: reporter.id, kind: outcome } as const] : []),
    ...(isWarned ? [{ userId: target.id, kind: 'warned' } as const] : []),
  ];
}

/** Repeating a decision only completes a ban that was interrupted. */
export async function decideReport(context: BackendContext, ruling: ReportRuling): Promise<void> {
  const report = await runTransactionWithEvents(context, async (transaction, recordEvent) => {
    const current = await getAccessibleReport(ruling, context.now, transaction);
    if (current.action === ruling.decision.action) return current;
    if (current.state !== 'open') throw new ApiError('not_found');
    for (const notice of await recordDecision(context, transaction, current, ruling))
      recordEvent('caseUpdated', { ...notice, causeId: current.id });
    return current;
  });
  if (ruling.decision.action === 'ban') await enforceBan(context, report.targetUserId);
}
