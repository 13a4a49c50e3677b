import { ADULT_AGE, LOWEST_MINIMUM_AGE } from '@carrel/common/rules/age';
import { z } from 'zod';

/** These come from Secret Manager, and the other settings from backend/.env. */
export const SECRET_NAMES = ['SMTP_URL', 'HASH_KEY', 'MODEL_API_KEY'];

export const backendSettingsSchema = z.object({
  APP_URL: z.url(),
  API_URL: z.url(),
  CONTACT_EMAIL: z.email(),
  MAIL_FROM: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  HASH_KEY: z.string().min(32),
  MINIMUM_AGE: z.coerce
    .number()
    .int()
    .min(LOWEST_MINIMUM_AGE)
    .max(ADULT_AGE)
    .default(LOWEST_MINIMUM_AGE),
});

export const modelSettingsSchema = z.object({
  MODEL_URL: z.url(),
  MODEL_API_KEY: z.string(),
  CHAT_MODEL: z.string(),
  EMBEDDING_MODEL: z.string(),
});

export type BackendSettings = z.infer<typeof backendSettingsSchema>;
export type ModelSettings = z.infer<typeof modelSettingsSchema>;
