import { z } from 'zod';
import {
  auditEntryViewSchema,
  evidenceViewSchema,
  partySchema,
  reportSummarySchema,
} from '../entities/moderation';
import { personaSchema } from '../entities/profile';
import { REPORT_REASONS } from '../entities/user';
import { languageSchema } from '../languages';
import { defineEndpoint, documentIdSchema, emptySchema } from './endpoint';
import { MODEL_CALL_OPTIONS } from './modelCall';
import { caseNoteSchema } from './reports';
import { REJECTION_REASONS } from './verification';

const cursorSchema = z.string().regex(/^[\w:.-]{1,250}$/);

function definePagedEndpoint<Item extends z.ZodType>(path: `/${string}`, itemSchema: Item) {
  return defineEndpoint({
    path,
    access: 'moderator',
    request: z.object({ cursor: cursorSchema.nullable().default(null) }),
    reply: z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }),
    isIdempotent: true,
  });
}

const sanctionFields = { reason: z.enum(REPORT_REASONS), note: caseNoteSchema };

const memberFields = { userId: z.string(), persona: personaSchema.nullable() };

export const listReportsEndpoint = definePagedEndpoint(
  '/moderation/reports/list',
  reportSummarySchema,
);

export const getReportEndpoint = defineEndpoint({
  path: '/moderation/reports/get',
  access: 'moderator',
  request: z.object({ reportId: documentIdSchema }),
  reply: reportSummarySchema.extend({
    evidence: z.array(evidenceViewSchema),
    history: z.array(auditEntryViewSchema),
    openReportCount: z.number(),
  }),
  isIdempotent: true,
});

export type ReportDetails = z.infer<typeof getReportEndpoint.reply>;

/** A text that could not be translated is null. `evidence` is in the order of the report's. */
export const translateReportEndpoint = defineEndpoint({
  ...MODEL_CALL_OPTIONS,
  path: '/moderation/reports/translate',
  access: 'moderator',
  request: z.object({ reportId: documentIdSchema, language: languageSchema }),
  reply: z.object({
    note: z.string().nullable(),
    evidence: z.array(z.string().nullable()),
    modelLabel: z.string().nullable(),
  }),
});

const reportDecisionSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('dismiss') }),
  z.object({ action: z.enum(['warn', 'ban']), ...sanctionFields }),
]);

export type ReportDecision = z.infer<typeof reportDecisionSchema>;

export const decideReportEndpoint = defineEndpoint({
  path: '/moderation/reports/decide',
  access: 'moderator',
  request: z.object({ reportId: documentIdSchema, decision: reportDecisionSchema }),
  reply: emptySchema,
  isIdempotent: true,
});

export const listIdReviewsEndpoint = definePagedEndpoint(
  '/moderation/id-reviews/list',
  z.object({ ...memberFields, createdAt: z.number() }),
);

/** The only way to see an ID photo. Every call is logged. */
export const openIdReviewEndpoint = defineEndpoint({
  path: '/moderation/id-reviews/open',
  access: 'moderator',
  request: z.object({ userId: documentIdSchema }),
  reply: z.object({
    details: partySchema.extend({
      realName: z.string(),
      birthYear: z.number(),
      universityName: z.string().nullable(),
    }),
    photoUrl: z.string(),
    /** Identifies this photo and these details. A decision is valid only while they are current. */
    reviewToken: z.string(),
    history: z.array(auditEntryViewSchema),
  }),
  rateLimit: { maxCount: 600, windowSeconds: 3600 },
});

export type IdReview = z.infer<typeof openIdReviewEndpoint.reply>;

const idDecisionSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('approve') }),
  z.object({
    action: z.literal('reject'),
    reason: z.enum(REJECTION_REASONS),
    note: caseNoteSchema,
  }),
  z.object({ action: z.literal('ban'), ...sanctionFields }),
]);

export type IdDecision = z.infer<typeof idDecisionSchema>;

export const decideIdReviewEndpoint = defineEndpoint({
  path: '/moderation/id-reviews/decide',
  access: 'moderator',
  request: z.object({
    userId: documentIdSchema,
    reviewToken: z.string().max(100),
    decision: idDecisionSchema,
  }),
  reply: emptySchema,
  errors: ['review_outdated'],
});

export const listBansEndpoint = definePagedEndpoint(
  '/moderation/bans/list',
  z.object({ ...memberFields, ...sanctionFields, createdAt: z.number() }),
);

export type BanSummary = z.infer<typeof listBansEndpoint.reply>['items'][number];

export const liftBanEndpoint = defineEndpoint({
  path: '/moderation/bans/lift',
  access: 'moderator',
  request: z.object({ userId: documentIdSchema }),
  reply: emptySchema,
});

export const listModeratorsEndpoint = defineEndpoint({
  path: '/moderation/moderators/list',
  access: 'moderator',
  request: emptySchema,
  reply: z.object({ moderators: z.array(z.object(memberFields)) }),
  isIdempotent: true,
});

export type MemberSummary = z.infer<typeof listModeratorsEndpoint.reply>['moderators'][number];

/** Takes an id and not an address, so that it cannot tell which pseudonym an address belongs to. */
export const setModeratorEndpoint = defineEndpoint({
  path: '/moderation/moderators/set',
  access: 'moderator',
  request: z.object({ userId: documentIdSchema, isModerator: z.boolean() }),
  reply: emptySchema,
  errors: ['person_unavailable', 'too_many_moderators'],
  rateLimit: { maxCount: 60, windowSeconds: 3600 },
  isIdempotent: true,
});

export const listAuditLogEndpoint = definePagedEndpoint(
  '/moderation/audit-log/list',
  auditEntryViewSchema,
);
