import { z } from 'zod';
import { personCardSchema } from '../entities/profile';
import { goalIdSchema, goalListSchema } from '../goals';
import {
  MAX_APPLICATION_ANSWER_LENGTH,
  MAX_OPENING_DESCRIPTION_LENGTH,
  MAX_OPENING_QUESTION_COUNT,
  MAX_OPENING_QUESTION_LENGTH,
  MAX_OPENING_TITLE_LENGTH,
  MAX_SEAT_COUNT,
} from '../rules/openings';
import { createRequiredTextSchema } from '../text';
import { defineEndpoint, documentIdSchema, emptySchema } from './endpoint';

// Firestore rejects timestamps after the year 9999.
const epochMsSchema = z.int().min(0).max(Date.UTC(9999, 0));

/** The sort key of the last document that a page has read. */
const pageCursorSchema = z.object({ time: epochMsSchema, id: documentIdSchema });
export type PageCursor = z.infer<typeof pageCursorSchema>;

const rankingCursorSchema = z.object({
  tierIndex: z.int().min(0),
  afterId: documentIdSchema.nullable(),
});
export type RankingCursor = z.infer<typeof rankingCursorSchema>;

const pageRequestSchema = z.object({ cursor: pageCursorSchema.nullable().default(null) });
const openingReferenceSchema = z.object({ openingId: documentIdSchema });
const applicationReferenceSchema = z.object({ applicationId: documentIdSchema });

const applicationStateSchema = z.enum(['pending', 'accepted', 'closed', 'withdrawn']);
export type ApplicationState = z.infer<typeof applicationStateSchema>;

const openingViewSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  goals: z.array(goalIdSchema),
  questions: z.array(z.string()),
  freeSeatCount: z.number(),
  deadline: z.number(),
  isOpen: z.boolean(),
  professor: personCardSchema,
  /** The viewer's own application. */
  application: z.object({ state: applicationStateSchema, answers: z.array(z.string()) }).nullable(),
  /** The number of undecided applications; only in the professor's own list. */
  pendingCount: z.number().optional(),
});
export type OpeningView = z.infer<typeof openingViewSchema>;

const openingPageSchema = z.object({
  items: z.array(openingViewSchema),
  nextCursor: pageCursorSchema.nullable(),
});

/** All that a professor receives about an applicant. */
const applicantSchema = personCardSchema
  .pick({ pseudonym: true, avatar: true, goals: true })
  .extend({
    applicationId: z.string(),
    /** Null until the application is accepted, because it leads to the ordinary card. */
    userId: z.string().nullable(),
    answers: z.array(z.string()),
  });
export type Applicant = z.infer<typeof applicantSchema>;

export const postOpeningEndpoint = defineEndpoint({
  path: '/openings/post',
  access: 'member',
  request: z.object({
    title: createRequiredTextSchema(MAX_OPENING_TITLE_LENGTH),
    description: createRequiredTextSchema(MAX_OPENING_DESCRIPTION_LENGTH),
    goals: goalListSchema.min(1, 'goalRequired'),
    seatCount: z.int('seatCount').min(1, 'seatCount').max(MAX_SEAT_COUNT, 'seatCount'),
    deadline: epochMsSchema,
    questions: z
      .array(createRequiredTextSchema(MAX_OPENING_QUESTION_LENGTH))
      .max(MAX_OPENING_QUESTION_COUNT),
  }),
  reply: z.object({ openingId: z.string() }),
  errors: ['too_many_openings'],
  rateLimit: { maxCount: 30, windowSeconds: 86_400 },
});
export type NewOpening = z.infer<typeof postOpeningEndpoint.request>;

export const closeOpeningEndpoint = defineEndpoint({
  path: '/openings/close',
  access: 'member',
  request: openingReferenceSchema,
  reply: emptySchema,
  isIdempotent: true,
});

export const getOpeningEndpoint = defineEndpoint({
  path: '/openings/get',
  access: 'member',
  request: openingReferenceSchema,
  reply: openingViewSchema,
  isIdempotent: true,
});

/** For a student: every open opening, best fit first. */
export const listRankedOpeningsEndpoint = defineEndpoint({
  path: '/openings/ranked',
  access: 'member',
  request: z.object({ cursor: rankingCursorSchema.nullable().default(null) }),
  reply: openingPageSchema.extend({ nextCursor: rankingCursorSchema.nullable() }),
  isIdempotent: true,
});

/** For a professor: their own openings, newest first. */
export const listPostedOpeningsEndpoint = defineEndpoint({
  path: '/openings/posted',
  access: 'member',
  request: pageRequestSchema,
  reply: openingPageSchema,
  isIdempotent: true,
});

/** For a student: the openings that they applied to, newest application first. */
export const listAppliedOpeningsEndpoint = defineEndpoint({
  ...listPostedOpeningsEndpoint,
  path: '/openings/applied',
});

export const submitApplicationEndpoint = defineEndpoint({
  path: '/applications/submit',
  access: 'member',
  request: openingReferenceSchema.extend({
    answers: z
      .array(createRequiredTextSchema(MAX_APPLICATION_ANSWER_LENGTH))
      .max(MAX_OPENING_QUESTION_COUNT),
  }),
  reply: emptySchema,
  errors: ['opening_closed', 'person_unavailable', 'request_closed'],
  rateLimit: { maxCount: 30, windowSeconds: 86_400 },
  isIdempotent: true,
});

export const withdrawApplicationEndpoint = defineEndpoint({
  ...closeOpeningEndpoint,
  path: '/applications/withdraw',
  errors: ['request_closed'],
});

export const APPLICANT_FILTERS = ['pending', 'accepted'] as const;

export const listApplicantsEndpoint = defineEndpoint({
  path: '/applications/list',
  access: 'member',
  request: pageRequestSchema.extend({
    openingId: documentIdSchema,
    state: z.enum(APPLICANT_FILTERS).default('pending'),
  }),
  reply: openingPageSchema.extend({ items: z.array(applicantSchema) }),
  isIdempotent: true,
});
export type ApplicantQuery = z.infer<typeof listApplicantsEndpoint.request>;

export const acceptApplicationEndpoint = defineEndpoint({
  path: '/applications/accept',
  access: 'member',
  request: applicationReferenceSchema,
  reply: z.object({ connectionId: z.string() }),
  errors: ['opening_closed', 'request_closed', 'person_unavailable', 'capacity_reached'],
  isIdempotent: true,
});

export const declineApplicationEndpoint = defineEndpoint({
  path: '/applications/decline',
  access: 'member',
  request: applicationReferenceSchema,
  reply: emptySchema,
  errors: ['request_closed'],
  isIdempotent: true,
});
