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
import { runTransactionWithEvents } from '../notifications/pendingEvents';
import { getBannedAddresses, hashSignInAddress } from './bannedAddresses';
import { createBatch, readDocument, readQuery, tryCreate } from './database';
import { handleDeletedAuthUser } from './deletion';
import { getIdentities } from './identities';
import { getPreferences } from './preferences';
import { findProfile, getProfiles, resolveAffiliation, UNVERIFIED } from './profiles';
import { isGeneratedPseudonym } from './pseudonyms';
import { getReports } from './reports';
import { findAuthRecord, findUser, getUsers, type AuthUser } from './users';

/** A refused sign-up leaves no Auth record behind. An existing account is never touched. */
async function refuseSignUp(userId: string, code: string): Promise<never> {
  if (!(await findUser(userId))) await getAuth().deleteUser(userId);
  throw new ApiError(code);
}

/** A deleted account holds its address for as long as a ban can still follow. */
async function isAddressRefused(addressHash: string): Promise<boolean> {
  const [ban, deletingUsers, openReports] = await Promise.all([
    readDocument(getBannedAddresses().doc(addressHash)),
    readQuery(
      getUsers().where('addressHash', '==', addressHash).where('status', '==', 'deleting').limit(1),
    ),
    readQuery(getReports().where('targetAddressHashes', 'array-contains', addressHash).limit(1)),
  ]);
  return ban !== undefined || deletingUsers.length > 0 || openReports.length > 0;
}

/** Throws unless the person may sign up. Returns the hash of their address. */
export async function checkEligibility(
  { settings, now }: BackendContext,
  { userId, email }: AuthUser,
  applicant: BirthDetails & { role: MemberRole },
): Promise<string> {
  if (!isPlausibleBirthYear(applicant.birthYear, now)) throw new ApiError('invalid_request');
  const age = getAge(applicant, now);
  if (age < settings.MINIMUM_AGE) return refuseSignUp(userId, 'too_young');
  const addressHash = email === null ? null : hashSignInAddress(settings, email);
  if (addressHash === null || (await isAddressRefused(addressHash))) {
    return refuseSignUp(userId, 'sign_up_refused');
  }
  if (applicant.role !== 'student' && age < ADULT_AGE) throw new ApiError('role_requires_adult');
  return addressHash;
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
    editPausedUntil: null,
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
  const addressHash = await checkEligibility(context, caller, account);
  const { userId } = caller;
  const batch = createBatch()
    .create(getUsers().doc(userId), { ...buildUser(userId, account, context.now), addressHash })
    .create(getProfiles().doc(userId), await buildProfile(userId, account, context.now))
    .create(getIdentities().doc(userId), EMPTY_IDENTITY)
    .create(getPreferences().doc(userId), { pushEnabled: true, digestEnabled: true });
  // A repeated request changes nothing, so the role and the birth year cannot be edited.
  await tryCreate(batch.commit());
  // If the Auth record was deleted during this request, its trigger found no documents.
  if (!(await findAuthRecord(userId))) await handleDeletedAuthUser(context, userId);
}

/** Records that the 18th birthday has passed, in the year when it is due. */
export async function confirmAdulthood(context: BackendContext, userId: string): Promise<void> {
  const user = await findUser(userId);
  if (!user) throw new ApiError('forbidden');
  const adultFrom = getAdultFrom({ birthYear: user.birthYear, hasHadBirthday: true }, context.now);
  if (!isAdult({ adultFrom }, context.now)) throw new ApiError('forbidden');
  await runTransactionWithEvents(context, async (transaction, recordEvent) => {
    const profile = await findProfile(userId, transaction);
    if (!profile || isAdult(profile, context.now)) return;
    // An ID check confirmed the earlier age group.
    const resetsVerification = hasIdCheck(profile);
    transaction.update(getProfiles().doc(userId), {
      adultFrom,
      ...(resetsVerification && UNVERIFIED),
    });
    if (resetsVerification) recordEvent('verificationReset', { userId, resetAt: context.now });
    recordEvent('adulthoodConfirmed', { userId });
  });
}
