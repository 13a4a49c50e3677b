import { z } from 'zod';
import { REPORT_REASONS } from '../entities/user';
import { createTextSchema } from '../text';
import { personReferenceSchema } from './blocks';
import { defineEndpoint, documentIdSchema, emptySchema } from './endpoint';

export const MAX_CASE_NOTE_LENGTH = 1000;
export const MAX_REPORTED_MESSAGE_COUNT = 30;

/** A note by a reporter or by a moderator. */
export const caseNoteSchema = createTextSchema(MAX_CASE_NOTE_LENGTH);

export const createReportEndpoint = defineEndpoint({
  path: '/reports/create',
  access: 'member',
  request: personReferenceSchema.extend({
    reason: z.enum(REPORT_REASONS),
    note: caseNoteSchema,
    /** From the chat between the reporter and the target. The server copies their text. */
    messageIds: z.array(documentIdSchema).max(MAX_REPORTED_MESSAGE_COUNT),
    openingId: documentIdSchema.optional(),
    shouldBlock: z.boolean(),
  }),
  reply: emptySchema,
  errors: ['person_unavailable'],
  rateLimit: { maxCount: 50, windowSeconds: 86_400 },
});

export type NewReport = z.infer<typeof createReportEndpoint.request>;
