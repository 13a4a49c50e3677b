import { z } from 'zod';
import { avatarSchema } from '../entities/avatar';
import { memberRoleSchema } from '../entities/user';
import { goalListSchema } from '../goals';
import { languageSchema } from '../languages';
import { MAX_ABOUT_LENGTH } from '../limits';
import { createTextSchema } from '../text';
import { defineEndpoint, emptySchema } from './endpoint';
import { universityIdSchema } from './universities';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .pipe(z.email('email').max(254, 'email'));

export const aboutSchema = createTextSchema(MAX_ABOUT_LENGTH);

const ageSchema = z.object({
  role: memberRoleSchema,
  birthYear: z.int(),
  hasHadBirthday: z.boolean(),
});

const ELIGIBILITY_ERRORS = ['too_young', 'role_requires_adult', 'sign_up_refused'];

export const publicSettingsEndpoint = defineEndpoint({
  path: '/settings/get',
  access: 'public',
  request: emptySchema,
  reply: z.object({ minimumAge: z.number(), contactEmail: z.string() }),
  // Public limits apply per IP address, which a whole campus can share.
  rateLimit: { maxCount: 1200, windowSeconds: 60 },
  isIdempotent: true,
});

export const passwordResetEndpoint = defineEndpoint({
  path: '/accounts/reset-password',
  access: 'public',
  request: z.object({ email: emailSchema, language: languageSchema }),
  reply: emptySchema,
  rateLimit: { maxCount: 200, windowSeconds: 3600 },
});

export const checkEligibilityEndpoint = defineEndpoint({
  path: '/accounts/check-eligibility',
  access: 'signedIn',
  request: ageSchema,
  reply: emptySchema,
  errors: ELIGIBILITY_ERRORS,
});

export const suggestPseudonymsEndpoint = defineEndpoint({
  path: '/accounts/suggest-pseudonyms',
  access: 'signedIn',
  request: emptySchema,
  reply: z.object({ pseudonyms: z.array(z.string()) }),
  isIdempotent: true,
});

export const createAccountEndpoint = defineEndpoint({
  path: '/accounts/create',
  access: 'signedIn',
  request: ageSchema.extend({
    universityId: universityIdSchema.nullable(),
    goals: goalListSchema,
    about: aboutSchema,
    avatar: avatarSchema,
    pseudonym: z.string().max(60),
    language: languageSchema,
    acceptsRules: z.literal(true),
  }),
  reply: emptySchema,
  errors: [...ELIGIBILITY_ERRORS, 'university_required'],
  isIdempotent: true,
});

export type NewAccount = z.infer<typeof createAccountEndpoint.request>;

export const confirmAdulthoodEndpoint = defineEndpoint({
  path: '/accounts/confirm-adulthood',
  access: 'member',
  request: emptySchema,
  reply: emptySchema,
  isIdempotent: true,
});

/** Digests go only to a sign-in address that its owner has confirmed. */
export const addressStatusEndpoint = defineEndpoint({
  path: '/accounts/address-status',
  access: 'member',
  request: emptySchema,
  reply: z.object({ isConfirmed: z.boolean() }),
  isIdempotent: true,
});

export const sendAddressConfirmationEndpoint = defineEndpoint({
  path: '/accounts/send-address-confirmation',
  access: 'member',
  request: emptySchema,
  reply: emptySchema,
  // A client can change its address, so the limit per mailbox does not bound an account.
  rateLimit: { maxCount: 10, windowSeconds: 86_400 },
});

export const requestDeletionEndpoint = defineEndpoint({
  path: '/accounts/delete',
  access: 'signedIn',
  request: z.object({ isConfirmed: z.literal(true) }),
  reply: emptySchema,
});

export const exportDataEndpoint = defineEndpoint({
  path: '/accounts/export',
  access: 'signedIn',
  request: emptySchema,
  reply: z.record(z.string(), z.unknown()),
  rateLimit: { maxCount: 10, windowSeconds: 3600 },
  timeoutMs: 120_000,
});
