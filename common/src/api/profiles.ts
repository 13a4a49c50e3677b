import { z } from 'zod';
import { personCardSchema } from '../entities/profile';
import { goalListSchema } from '../goals';
import { MAX_ABOUT_LENGTH, MAX_CAPACITY, MAX_REAL_NAME_LENGTH } from '../limits';
import { createRequiredTextSchema, createTextSchema } from '../text';
import { defineEndpoint, documentIdSchema, emptySchema, PHOTO_UPLOAD_OPTIONS } from './endpoint';
import { universityIdSchema } from './universities';

export const personCardEndpoint = defineEndpoint({
  path: '/profiles/card',
  access: 'member',
  request: z.object({ userId: documentIdSchema }),
  reply: personCardSchema,
  errors: ['person_unavailable'],
  isIdempotent: true,
});

export const setUniversityEndpoint = defineEndpoint({
  path: '/profiles/set-university',
  access: 'member',
  request: z.object({ universityId: universityIdSchema.nullable() }),
  reply: emptySchema,
  errors: ['university_required'],
  // Unlimited changes would let one account browse every university's member list.
  rateLimit: { maxCount: 10, windowSeconds: 86_400 },
  isIdempotent: true,
});

export const setRealNameEndpoint = defineEndpoint({
  path: '/profiles/set-real-name',
  access: 'member',
  request: z.object({
    realName: createRequiredTextSchema(MAX_REAL_NAME_LENGTH)
      .regex(/\p{L}/u, 'required')
      .transform((name) => name.replace(/\s+/g, ' ').normalize('NFC')),
  }),
  reply: emptySchema,
  isIdempotent: true,
});

export const setPhotoEndpoint = defineEndpoint({
  path: '/profiles/set-photo',
  access: 'member',
  request: z.object({ photoBase64: z.string().nullable() }),
  reply: emptySchema,
  errors: ['image_invalid', 'image_too_large'],
  ...PHOTO_UPLOAD_OPTIONS,
});

export const setMentoringEndpoint = defineEndpoint({
  path: '/profiles/set-mentoring',
  access: 'member',
  request: z.object({
    expertise: goalListSchema,
    interests: createTextSchema(MAX_ABOUT_LENGTH),
    capacity: z.int('capacity').min(1, 'capacity').max(MAX_CAPACITY, 'capacity').nullable(),
    isPaused: z.boolean(),
  }),
  reply: emptySchema,
  isIdempotent: true,
});

export type MentoringSettings = z.infer<typeof setMentoringEndpoint.request>;
