import { readQuery } from '@carrel/backend/models/database';
import { queryAuditEntriesAbout } from '@carrel/backend/models/auditLog';
import { queryReportsAbout } from '@carrel/backend/models/reports';
import { decideReportEndpoint, type ReportDecision } from '@carrel/common/api/moderation';
import { createReportEndpoint, type NewReport } from '@carrel/common/api/reports';
import { createMember, type Member, type MemberOptions } from './members';

export const DISMISSAL = { action: 'dismiss' } as const;
export const WARNING = { action: 'warn', reason: 'spam', note: 'No advertising.' } as const;
export const BAN = { action: 'ban', reason: 'harassment', note: 'Repeated insults.' } as const;

export function createModerator(options: MemberOptions = {}) {
  return createMember({ ...options, isModerator: true });
}

/** Returns the new report's id, which the API does not give to the reporter. */
export async function fileReport(
  reporter: Member,
  { userId }: { userId: string },
  overrides: Partial<NewReport> = {},
) {
  await reporter.call(createReportEndpoint, {
    userId,
    reason: 'harassment',
    note: '',
    messageIds: [],
    shouldBlock: false,
    ...overrides,
  });
  const reports = await readQuery(
    queryReportsAbout(userId).where('reporterId', '==', reporter.userId),
  );
  return reports.sort((first, second) => second.createdAt.getTime() - first.createdAt.getTime())[0]
    .id;
}

/** An open report between two new members. */
export async function createCase(
  targetOptions: MemberOptions = {},
  report: Partial<NewReport> = {},
) {
  const [reporter, target] = await Promise.all([createMember(), createMember(targetOptions)]);
  return { reporter, target, reportId: await fileReport(reporter, target, report) };
}

export async function createDecidedCase(
  moderator: Member,
  decision: ReportDecision,
  targetOptions: MemberOptions = {},
) {
  const openCase = await createCase(targetOptions);
  await moderator.call(decideReportEndpoint, { reportId: openCase.reportId, decision });
  return openCase;
}

/** Oldest first. */
export async function listAuditActions({ userId }: Member) {
  const entries = await readQuery(queryAuditEntriesAbout(userId));
  return entries
    .sort((first, second) => first.createdAt.getTime() - second.createdAt.getTime())
    .map((entry) => entry.action);
}
