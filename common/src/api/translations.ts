import { z } from 'zod';
import { languageSchema } from '../languages';
import { connectionReferenceSchema } from './connections';
import { defineEndpoint, documentIdSchema } from './endpoint';
import { MODEL_CALL_OPTIONS } from './modelCall';

export const MAX_TRANSLATION_BATCH_SIZE = 30;

export const translateMessagesEndpoint = defineEndpoint({
  ...MODEL_CALL_OPTIONS,
  path: '/messages/translate',
  access: 'member',
  request: connectionReferenceSchema.extend({
    messageIds: z.array(documentIdSchema).min(1).max(MAX_TRANSLATION_BATCH_SIZE),
    language: languageSchema,
  }),
  reply: z.object({
    /** By message id. A message that could not be translated is absent. */
    translations: z.record(z.string(), z.string()),
    modelLabel: z.string().nullable(),
  }),
});
