import { z } from 'zod';
import { MINUTE_MS } from '../duration';
import { sixDigitCodeSchema } from '../sixDigitCode';
import { emailSchema } from './accounts';
import { defineEndpoint, emptySchema, PHOTO_UPLOAD_OPTIONS } from './endpoint';

export const EMAIL_CODE_LIFETIME_MS = 10 * MINUTE_MS;

export const REJECTION_REASONS = ['unreadable', 'mismatch', 'wrongDocument'] as const;

const rejectionSchema = z.object({ reason: z.enum(REJECTION_REASONS), note: z.string() });

export type Rejection = z.infer<typeof rejectionSchema>;

export const verificationStatusEndpoint = defineEndpoint({
  path: '/verification/status',
  access: 'member',
  request: emptySchema,
  reply: z.object({
    /** Empty when the person can be verified only by an ID review. */
    emailDomains: z.array(z.string()),
    isReviewPending: z.boolean(),
    /** Why the latest ID photo was rejected. */
    rejection: rejectionSchema.nullable(),
  }),
  isIdempotent: true,
});

export const sendEmailCodeEndpoint = defineEndpoint({
  path: '/verification/send-code',
  access: 'member',
  request: z.object({ email: emailSchema }),
  reply: emptySchema,
  errors: ['university_required', 'email_domain_mismatch', 'email_domain_untrusted'],
  rateLimit: { maxCount: 60, windowSeconds: 3600 },
});

export const confirmEmailCodeEndpoint = defineEndpoint({
  path: '/verification/confirm-code',
  access: 'member',
  request: z.object({ code: sixDigitCodeSchema }),
  reply: emptySchema,
  errors: ['email_code_wrong', 'email_code_expired', 'email_already_claimed'],
  rateLimit: { maxCount: 60, windowSeconds: 3600 },
});

export const submitIdPhotoEndpoint = defineEndpoint({
  path: '/verification/submit-id',
  access: 'member',
  request: z.object({ photoBase64: z.string() }),
  reply: emptySchema,
  errors: ['real_name_required', 'image_invalid', 'image_too_large'],
  ...PHOTO_UPLOAD_OPTIONS,
});

export const withdrawIdPhotoEndpoint = defineEndpoint({
  path: '/verification/withdraw-id',
  access: 'member',
  request: emptySchema,
  reply: emptySchema,
  isIdempotent: true,
});
