import { z } from 'zod';
import { personaSchema } from './profile';
import { memberRoleSchema, REPORT_REASONS } from './user';

/** The role and age group of a party to a case. */
export const partySchema = z.object({ role: memberRoleSchema, isMinor: z.boolean() });

export type Party = z.infer<typeof partySchema>;

/** A report as moderators receive it. It does not name the reporter. */
export const reportSummarySchema = z.object({
  id: z.string(),
  reason: z.enum(REPORT_REASONS),
  note: z.string(),
  reporter: partySchema,
  target: partySchema,
  /** Null once the target has requested deletion. */
  targetPersona: personaSchema.nullable(),
  createdAt: z.number(),
});

export type ReportSummary = z.infer<typeof reportSummarySchema>;

export function involvesMinor({ reporter, target }: { reporter: Party; target: Party }): boolean {
  return reporter.isMinor || target.isMinor;
}

export const evidenceViewSchema = z.object({
  kind: z.enum(['message', 'requestNote', 'profile', 'opening']),
  isByTarget: z.boolean(),
  text: z.string(),
  writtenAt: z.number().nullable(),
});

export type EvidenceView = z.infer<typeof evidenceViewSchema>;

export const auditEntryViewSchema = z.object({
  id: z.string(),
  action: z.enum([
    'dismiss',
    'warn',
    'ban',
    'liftBan',
    'viewId',
    'approve',
    'reject',
    'grantModerator',
    'withdrawModerator',
  ]),
  /** Null for the operator's command, and for a moderator who has requested deletion. */
  moderator: personaSchema.nullable(),
  subject: personaSchema.nullable(),
  reason: z.enum(REPORT_REASONS).nullable(),
  note: z.string(),
  createdAt: z.number(),
});

export type AuditEntryView = z.infer<typeof auditEntryViewSchema>;
export type ModeratorAction = AuditEntryView['action'];
