import { z } from 'zod';
import { goalIdSchema, type GoalId } from '../goals';
import { languageSchema, type Language } from '../languages';
import { avatarSchema, type AvatarDesign } from './avatar';
import { memberRoleSchema, type AccountStatus, type MemberRole } from './user';

/** `email` proves affiliation. `document` is a moderator's review of name, role and age group. */
const verificationMethodSchema = z.enum(['email', 'document']);

/**
 * `profiles/{userId}`: read by its owner; everyone else receives a PersonCard. It repeats the
 * user's role and status so that a visibility check costs one read per person.
 */
export interface Profile {
  userId: string;
  role: MemberRole;
  status: AccountStatus;
  /** The instant from which the person counts as 18 or older. */
  adultFrom: Date;
  pseudonym: string;
  avatar: AvatarDesign;
  universityId: string | null;
  universityName: string | null;
  goals: GoalId[];
  about: string;
  language: Language;
  verification: 'none' | 'pending' | 'verified' | 'rejected';
  verificationMethod: z.infer<typeof verificationMethodSchema> | null;
  mapVisible: boolean;
  xp: number;
  level: number;
  lastActiveAt: Date;
  /** A mentor's expertise areas or a professor's research areas. */
  expertise: GoalId[];
  /** What a mentor helps with, or what a professor discusses in office hours. */
  interests: string;
  capacity: number | null;
  isPaused: boolean;
  /** Maintained for mentors and professors only. */
  activeConnectionCount: number;
}

/** True for an approved or pending ID check, which a new name or age group resets. */
export function hasIdCheck(profile: Profile): boolean {
  return profile.verificationMethod === 'document' || profile.verification === 'pending';
}

/** The fields that the rules let the owner write. */
export const EDITABLE_PROFILE_FIELDS = [
  'avatar',
  'goals',
  'about',
  'language',
  'mapVisible',
] as const;

export type EditableProfile = Pick<Profile, (typeof EDITABLE_PROFILE_FIELDS)[number]>;

/** Everything that another member may learn about a person before a reveal. */
export const personCardSchema = z.object({
  userId: z.string(),
  pseudonym: z.string(),
  avatar: avatarSchema,
  role: memberRoleSchema,
  universityName: z.string().nullable(),
  goals: z.array(goalIdSchema),
  about: z.string(),
  language: languageSchema,
  verificationMethod: verificationMethodSchema.nullable(),
  expertise: z.array(goalIdSchema),
  interests: z.string(),
});

export type PersonCard = z.infer<typeof personCardSchema>;

/** The part of a card that lists display. */
export const personaSchema = personCardSchema.pick({ pseudonym: true, avatar: true, role: true });

/** Parsing drops every field that the schema does not list. */
export function toPersonCard(profile: Profile): PersonCard {
  return personCardSchema.parse(profile);
}
