import { z } from 'zod';

/** `identities/{userId}`. `photoUrl` is a JPEG data URL, so a photo has no public address. */
export const identitySchema = z.object({
  realName: z.string(),
  photoUrl: z.string().nullable(),
});

export type Identity = z.infer<typeof identitySchema>;

export const EMPTY_IDENTITY: Identity = { realName: '', photoUrl: null };
