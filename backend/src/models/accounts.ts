import type { NewAccount } from '@carrel/common/api/accounts';
import { ApiError } from '@carrel/common/api/endpoint';
import { EMPTY_IDENTITY } from '@carrel/common/entities/identity';
import { hasIdCheck, type Profile } from '@carrel/common/entities/profile';
import type { MemberRole, User } from '@carrel/common/entities/user';
import {
  ADULT_AGE,
  getAdultFrom,
  getAge,
  isAdult,
  isPlausibleBirthYear,
  type BirthDetails,
} from '@carrel/common/rules/age';
import { getAuth } from 'firebase-admin/auth';
import type { BackendContext } from '../context';
import { getBannedAddressReference } from './bannedAddresses';
import { closeConnectionsWithMinors } from './connectionClosure';
import { createBatch, readDocument, tryCreate } from './database';
import { getIdentities } from './identities';
import { getPreferences } from './preferences';
import { getProfiles, resolveAffiliation, UNVERIFIED, updateProfile } from './profiles';
import { isGeneratedPseudonym } from './pseudonyms';
import { findUser, getUsers, type AuthUser } from './users';

/** A refused sign-up leaves no Auth record behind. An existing account is never touched. */
async function refuseSignUp(userId: string, code: string): Promise<never> {
  if (!(await findUser(userId))) await getAuth().deleteUser(userId);
  throw new ApiError(code);
}

export async function checkEligibility(
  { settings, now }: BackendContext,
  { userId, email }: AuthUser,
  applicant: BirthDetails & { role: MemberRole },
): Promise<void> {
  if (!isPlausibleBirthYear(applicant.birthYear, now)) throw new ApiError('invalid_request');
  const age = getAge(applicant, now);
  if (age < settings.MINIMUM_AGE) return refuseSignUp(userId, 'too_young');
  if (email === null || (await readDocument(getBannedAddressReference(settings, email)))) {
    return refuseSignUp(userId, 'sign_up_refused');
  }
  if (applicant.role !== 'student' && age < ADULT_AGE) throw new ApiError('role_requires_adult');
}

function buildUser(userId: string, { role, birthYear }: NewAccount, now: Date): User {
  return {
    id: userId,
    authId: userId,
    role,
    birthYear,
    status: 'active',
    createdAt: now,
    rulesAcceptedAt: now,
    deletionRequestedAt: null,
    sendPausedUntil: null,
    sanction: null,
  };
}

export async function buildProfile(
  userId: string,
  account: NewAccount,
  now: Date,
): Promise<Profile> {
  const { role, pseudonym, avatar, goals, about, language } = account;
  const adultFrom = getAdultFrom(account, now);
  return {
    userId,
    role,
    status: 'active',
    adultFrom,
    pseudonym,
    avatar,
    goals,
    about,
    language,
    ...(await resolveAffiliation({ role, adultFrom }, account.universityId, now)),
    ...UNVERIFIED,
    mapVisible: false,
    xp: 0,
    level: 1,
    lastActiveAt: now,
    expertise: [],
    interests: '',
    capacity: null,
    isPaused: false,
    activeConnectionCount: 0,
  };
}

export async function createAccount(
  context: BackendContext,
  caller: AuthUser,
  account: NewAccount,
) {
  if (!isGeneratedPseudonym(account.pseudonym)) throw new ApiError('invalid_request');
  await checkEligibility(context, caller, account);
  const { userId } = caller;
  const batch = createBatch()
    .create(getUsers().doc(userId), buildUser(userId, account, context.now))
    .create(getProfiles().doc(userId), await buildProfile(userId, account, context.now))
    .create(getIdentities().doc(userId), EMPTY_IDENTITY)
    .create(getPreferences().doc(userId), { pushEnabled: true, digestEnabled: true });
  // A repeated request changes nothing, so the role and the birth year cannot be edited.
  await tryCreate(batch.commit());
}

/** Records that the 18th birthday has passed, in the year when it is due. */
export async function confirmAdulthood(context: BackendContext, profile: Profile): Promise<void> {
  const { userId } = profile;
  const user = await findUser(userId);
  if (!user) throw new ApiError('forbidden');
  const adultFrom = getAdultFrom({ birthYear: user.birthYear, hasHadBirthday: true }, context.now);
  if (!isAdult({ adultFrom }, context.now)) throw new ApiError('forbidden');
  // An ID check confirmed the earlier age group.
  const resetsVerification = !isAdult(profile, context.now) && hasIdCheck(profile);
  await updateProfile(userId, { adultFrom, ...(resetsVerification && UNVERIFIED) });
  if (resetsVerification) await context.emitEvent('verificationReset', { userId });
  await closeConnectionsWithMinors(context, userId, ['pending']);
}
