import { syncGoalVector } from '@carrel/backend/models/goalVectors';
import { findProfile, updateProfile } from '@carrel/backend/models/profiles';
import { getUsers } from '@carrel/backend/models/users';
import { createAccountEndpoint, type NewAccount } from '@carrel/common/api/accounts';
import { setRealNameEndpoint } from '@carrel/common/api/profiles';
import type { Profile } from '@carrel/common/entities/profile';
import { getAuth } from 'firebase-admin/auth';
import { randomInt, randomUUID } from 'node:crypto';
import { createApiCaller } from '../../dev/callApi';
import { generateAccount } from '../../dev/seed/generateAccount';
import { createRandom } from '../../dev/seed/random';
import { backend } from './backend';

export const PASSWORD = 'correct horse battery';
export const VERIFIED = { verification: 'verified', verificationMethod: 'document' } as const;

export type Member = Awaited<ReturnType<typeof createMember>>;

export function getBirthYear(age: number) {
  return backend.getTime().getUTCFullYear() - age;
}

/** The emulators accept unsigned tokens, and issue their own only for one project. */
function createToken(claims: object) {
  const issuedAt = Math.floor(Date.now() / 1000);
  const { projectId } = backend;
  const payload = {
    ...claims,
    aud: projectId,
    iss: `https://securetoken.google.com/${projectId}`,
    iat: issuedAt,
    auth_time: issuedAt,
    exp: issuedAt + 3600,
  };
  return [{ alg: 'none', typ: 'JWT' }, payload]
    .map((part) => `${Buffer.from(JSON.stringify(part)).toString('base64url')}.`)
    .join('');
}

/** Someone who has signed up but not finished onboarding. */
export async function createAuthUser({
  email = `${randomUUID()}@example.com`,
  claims = {},
  isAddressConfirmed = true,
} = {}) {
  const { uid: userId } = await getAuth().createUser({
    email,
    password: PASSWORD,
    emailVerified: isAddressConfirmed,
  });
  const token = createToken({ ...claims, sub: userId, email });
  return { userId, email, token, call: createApiCaller(backend.apiUrl, () => token) };
}

export function buildNewAccount(overrides: Partial<NewAccount> = {}): NewAccount {
  return {
    ...generateAccount(createRandom(randomInt(2 ** 31))),
    role: 'student',
    birthYear: getBirthYear(25),
    universityId: 'mit.edu',
    goals: ['machine-learning'],
    language: 'en',
    ...overrides,
  };
}

export async function getProfile({ userId }: { userId: string }) {
  return (await findProfile(userId)) as Profile;
}

/** Writes as the server does, then runs what the profile trigger would run. */
export async function changeProfile({ userId }: { userId: string }, changes: Partial<Profile>) {
  const before = await findProfile(userId);
  await updateProfile(userId, changes);
  await backend
    .getContext()
    .emitEvent('profileWritten', { userId, before, after: await findProfile(userId) });
  await backend.runDueJobs();
}

export interface MemberOptions extends Partial<NewAccount> {
  email?: string;
  isAddressConfirmed?: boolean;
  /** An empty string leaves the name unset. */
  realName?: string;
  isModerator?: boolean;
  /** Server-written fields, such as VERIFIED. */
  profile?: Partial<Profile>;
}

/** By default a 25-year-old student at mit.edu. */
export async function createMember({
  email,
  isAddressConfirmed,
  realName = 'Robin Example',
  isModerator,
  profile,
  ...overrides
}: MemberOptions = {}) {
  const claims = isModerator ? { moderator: true } : {};
  const authUser = await createAuthUser({ email, claims, isAddressConfirmed });
  const account = buildNewAccount(overrides);
  await authUser.call(createAccountEndpoint, account);
  if (realName) await authUser.call(setRealNameEndpoint, { realName });
  if (profile) await updateProfile(authUser.userId, profile);
  if (isModerator) {
    await getAuth().setCustomUserClaims(authUser.userId, claims);
    await getUsers().doc(authUser.userId).update({ role: 'moderator' });
  }
  await syncGoalVector(backend.getContext(), await getProfile(authUser));
  return { ...authUser, realName, pseudonym: account.pseudonym };
}
