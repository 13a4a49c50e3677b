import { z } from 'zod';

export const MEMBER_ROLES = ['student', 'mentor', 'professor'] as const;
export const memberRoleSchema = z.enum(MEMBER_ROLES);
export type MemberRole = z.infer<typeof memberRoleSchema>;

export type AccountStatus = 'active' | 'banned' | 'deleting';

export const REPORT_REASONS = ['harassment', 'spam', 'unsafe', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** The latest warning or ban, as shown to the person who received it. */
export interface Sanction {
  kind: 'warning' | 'ban';
  reason: ReportReason;
  note: string;
  createdAt: Date;
}

/** `users/{userId}`: read by its owner, written by the server. */
export interface User {
  id: string;
  authId: string;
  role: MemberRole | 'moderator';
  birthYear: number;
  status: AccountStatus;
  createdAt: Date;
  rulesAcceptedAt: Date;
  deletionRequestedAt: Date | null;
  /** The rules reject this user's messages until this time. */
  sendPausedUntil: Date | null;
  /** The same for profile edits. */
  editPausedUntil: Date | null;
  sanction: Sanction | null;
}
