import { z } from 'zod';
import { INTERVIEW_LEVELS, INTERVIEW_QUESTION_COUNT } from '../entities/coachSession';
import { createRequiredTextSchema, createTextSchema } from '../text';
import { defineEndpoint, documentIdSchema, emptySchema, type ReplyEnvelope } from './endpoint';
import { MODEL_CALL_OPTIONS } from './modelCall';

export const MAX_PDF_BYTES = 5 * 1024 * 1024;
export const MAX_RESUME_LENGTH = 20_000;
export const MAX_JOB_LENGTH = 4000;
export const MAX_COACH_MESSAGE_LENGTH = 2000;
const MAX_ROLE_LENGTH = 100;

/** A request that accepts this type receives one StreamLine per line instead of one envelope. */
export const STREAM_CONTENT_TYPE = 'application/x-ndjson';

/** Any number of deltas, then the envelope. */
export type StreamLine = { delta: string } | ReplyEnvelope<unknown>;

const sessionReferenceSchema = z.object({ sessionId: documentIdSchema });

const COACH_CALL_OPTIONS = {
  ...MODEL_CALL_OPTIONS,
  rateLimit: { maxCount: 30, windowSeconds: 60 },
};

export const readResumeEndpoint = defineEndpoint({
  path: '/coach/resume/read',
  access: 'member',
  request: z.object({ pdfBase64: z.string() }),
  reply: z.object({ text: z.string() }),
  errors: [
    'pdf_too_large',
    'pdf_too_long',
    'pdf_empty',
    'pdf_invalid',
    'pdf_protected',
    'pdf_scanned',
  ],
  // Base64 adds a third.
  maxBodyBytes: MAX_PDF_BYTES * 1.5,
  rateLimit: { maxCount: 30, windowSeconds: 3600 },
  timeoutMs: 90_000,
});

export const reviewResumeEndpoint = defineEndpoint({
  ...COACH_CALL_OPTIONS,
  path: '/coach/resume/review',
  access: 'member',
  request: z.object({
    text: createRequiredTextSchema(MAX_RESUME_LENGTH),
    job: createTextSchema(MAX_JOB_LENGTH),
  }),
  reply: sessionReferenceSchema,
  maxBodyBytes: 160 * 1024,
});

export const startInterviewEndpoint = defineEndpoint({
  ...COACH_CALL_OPTIONS,
  path: '/coach/interview/start',
  access: 'member',
  request: z.object({
    role: createRequiredTextSchema(MAX_ROLE_LENGTH),
    level: z.enum(INTERVIEW_LEVELS),
  }),
  reply: sessionReferenceSchema,
});

export const answerInterviewEndpoint = defineEndpoint({
  ...COACH_CALL_OPTIONS,
  path: '/coach/interview/answer',
  access: 'member',
  request: sessionReferenceSchema.extend({
    questionIndex: z.int().min(0).lt(INTERVIEW_QUESTION_COUNT),
    answer: createRequiredTextSchema(MAX_COACH_MESSAGE_LENGTH),
  }),
  reply: emptySchema,
});

/** The client chooses `sessionId`, so that it can listen to a session before its first answer. */
export const askCoachEndpoint = defineEndpoint({
  ...COACH_CALL_OPTIONS,
  path: '/coach/explore/ask',
  access: 'member',
  request: sessionReferenceSchema.extend({
    question: createRequiredTextSchema(MAX_COACH_MESSAGE_LENGTH),
  }),
  reply: z.object({ answer: z.string() }),
  errors: [...MODEL_CALL_OPTIONS.errors, 'coach_chat_full'],
});

export const deleteCoachSessionEndpoint = defineEndpoint({
  path: '/coach/delete',
  access: 'member',
  request: sessionReferenceSchema,
  reply: emptySchema,
});

export type ResumeInput = z.infer<typeof reviewResumeEndpoint.request>;
export type InterviewSetup = z.infer<typeof startInterviewEndpoint.request>;
export type InterviewAnswer = z.infer<typeof answerInterviewEndpoint.request>;
export type CoachQuestion = z.infer<typeof askCoachEndpoint.request>;
