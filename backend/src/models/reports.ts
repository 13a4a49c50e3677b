import { ApiError } from '@carrel/common/api/endpoint';
import type { ReportDecision } from '@carrel/common/api/moderation';
import type { NewReport } from '@carrel/common/api/reports';
import { involvesMinor, type Party } from '@carrel/common/entities/moderation';
import type { Profile } from '@carrel/common/entities/profile';
import type { ReportReason } from '@carrel/common/entities/user';
import type { BackendContext } from '../context';
import { resolveUserId } from './applicantAnonymity';
import { blockUser } from './blocks';
import { toParty } from './caseParties';
import { findConnectionBetween } from './connections';
import { deleteQueryResults, getCollection } from './database';
import { createSortKey } from './paging';
import { findProfile } from './profiles';
import { collectEvidence, type Evidence } from './reportEvidence';

const LOWEST_PRIORITY = 2;

export interface Report {
  id: string;
  reporterId: string;
  targetUserId: string;
  connectionId: string | null;
  reason: ReportReason;
  note: string;
  state: 'open' | 'actioned' | 'dismissed';
  /** Null while the report is open. */
  action: ReportDecision['action'] | null;
  reporter: Party;
  target: Party;
  evidence: Evidence[];
  createdAt: Date;
  /** Priority first, then age. */
  sortKey: string;
  /** Set when a party is purged while the report is open. */
  expiresAt: Date | null;
  /** Set when the target is purged while the report is open, so that a ban remains possible. */
  targetAddressHashes: string[];
}

export const getReports = () => getCollection<Report>('reports');

export function queryReportsAbout(userId: string) {
  return getReports().where('targetUserId', '==', userId);
}

/** 0 is the most urgent: unsafe behaviour that involves a minor. */
function getPriority(report: Pick<Report, 'reason' | 'reporter' | 'target'>): number {
  return LOWEST_PRIORITY - Number(report.reason === 'unsafe') - Number(involvesMinor(report));
}

export async function createReport(context: BackendContext, reporter: Profile, input: NewReport) {
  const { now } = context;
  const { reason, note, applicationId } = input;
  const targetUserId = await resolveUserId(reporter.userId, input);
  if (targetUserId === reporter.userId) throw new ApiError('invalid_request');
  const [target, connection] = await Promise.all([
    findProfile(targetUserId),
    findConnectionBetween(reporter.userId, targetUserId),
  ]);
  // There is no visibility check: blocking the reporter or requesting deletion prevents no report.
  if (!target) throw new ApiError('person_unavailable');
  // The block is idempotent and goes first, so that a retry after a failure files only one report.
  if (input.shouldBlock)
    await blockUser(context, reporter, targetUserId, { isApplicant: applicationId !== undefined });

  const reference = getReports().doc();
  const parties = { reporter: toParty(reporter, now), target: toParty(target, now) };
  await reference.create({
    id: reference.id,
    reporterId: reporter.userId,
    targetUserId,
    connectionId: connection?.id ?? null,
    reason,
    note,
    state: 'open',
    action: null,
    ...parties,
    evidence: await collectEvidence({ reporter, target, connection }, input),
    createdAt: now,
    sortKey: `${getPriority({ reason, ...parties })}_${createSortKey(now, reference.id)}`,
    expiresAt: null,
    targetAddressHashes: [],
  });
}

export function deleteExpiredReports({ now }: BackendContext): Promise<void> {
  return deleteQueryResults(getReports().where('expiresAt', '<=', now));
}
