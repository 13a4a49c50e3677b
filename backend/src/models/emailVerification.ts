import { ApiError, type RateLimit } from '@carrel/common/api/endpoint';
import { EMAIL_CODE_LIFETIME_MS } from '@carrel/common/api/verification';
import { addMilliseconds } from '@carrel/common/duration';
import type { Profile } from '@carrel/common/entities/profile';
import type { Transaction } from 'firebase-admin/firestore';
import { generateSixDigitCode } from '../utils/generateSixDigitCode';
import type { BackendContext } from '../context';
import { areSecretsEqual, createKeyedHash } from '../utils/keyedHash';
import { normalizeEmailAddress } from '../utils/normalizeEmailAddress';
import { getCollection, readDocument, readQuery, runTransaction } from './database';
import { assertUniversityAddress } from './emailDomains';
import { findProfile, getProfiles } from './profiles';
import { enforceRateLimit } from './rateLimits';

const MAX_ATTEMPT_COUNT = 5;
const CODE_LIMIT_PER_ACCOUNT: RateLimit = { maxCount: 5, windowSeconds: 3600 };
const CODE_LIMIT_PER_ADDRESS: RateLimit = { maxCount: 10, windowSeconds: 86_400 };

/** `addressClaims/{addressHash}`: the one account that a university address verifies. */
interface AddressClaim {
  addressHash: string;
  userId: string;
  universityId: string;
}

/** `emailCodes/{userId}`: the latest code. Neither it nor the address is stored in clear. */
interface EmailCode {
  claim: AddressClaim;
  codeHash: string;
  attemptCount: number;
  expiresAt: Date;
}

export const getEmailCodes = () => getCollection<EmailCode>('emailCodes');

const getAddressClaims = () => getCollection<AddressClaim>('addressClaims');

export function queryAddressClaimsOf(userId: string) {
  return getAddressClaims().where('userId', '==', userId);
}

function hashCode({ settings }: BackendContext, userId: string, code: string): string {
  return createKeyedHash(settings, 'emailCode', `${userId}:${code}`);
}

/** An ID review proves more than an address, so it is never replaced. */
function markEmailVerified(transaction: Transaction, profile: Profile): void {
  transaction.update(getProfiles().doc(profile.userId), {
    verification: 'verified',
    verificationMethod: profile.verificationMethod ?? 'email',
  });
}

/** Replaces any earlier code, and returns the new one for the caller to mail. */
export async function createEmailCode(
  context: BackendContext,
  { userId, universityId }: Profile,
  email: string,
): Promise<string> {
  if (universityId === null) throw new ApiError('university_required');
  await assertUniversityAddress(email, universityId);
  const addressHash = createKeyedHash(
    context.settings,
    'addressClaim',
    normalizeEmailAddress(email),
  );
  await enforceRateLimit(context, `emailCodeAccount:${userId}`, CODE_LIMIT_PER_ACCOUNT);
  await enforceRateLimit(context, `emailCodeAddress:${addressHash}`, CODE_LIMIT_PER_ADDRESS);
  const code = generateSixDigitCode();
  await getEmailCodes()
    .doc(userId)
    .set({
      claim: { addressHash, userId, universityId },
      codeHash: hashCode(context, userId, code),
      attemptCount: 0,
      expiresAt: addMilliseconds(context.now, EMAIL_CODE_LIFETIME_MS),
    });
  return code;
}

function isCodeUsable({ claim, attemptCount, expiresAt }: EmailCode, profile: Profile, now: Date) {
  return (
    expiresAt > now &&
    attemptCount < MAX_ATTEMPT_COUNT &&
    claim.universityId === profile.universityId
  );
}

export async function confirmEmailCode(context: BackendContext, userId: string, code: string) {
  const codeReference = getEmailCodes().doc(userId);
  // A wrong code returns instead of throwing, because its attempt count must commit.
  const isCorrect = await runTransaction(async (transaction) => {
    const emailCode = await readDocument(codeReference, transaction);
    const profile = await findProfile(userId, transaction);
    if (!emailCode || !profile || !isCodeUsable(emailCode, profile, context.now))
      throw new ApiError('email_code_expired');
    if (!areSecretsEqual(hashCode(context, userId, code), emailCode.codeHash)) {
      transaction.update(codeReference, { attemptCount: emailCode.attemptCount + 1 });
      return false;
    }
    // Checked last, so that only the mailbox's owner learns that the address is in use.
    const claimReference = getAddressClaims().doc(emailCode.claim.addressHash);
    const existingClaim = await readDocument(claimReference, transaction);
    if (existingClaim && existingClaim.userId !== userId)
      throw new ApiError('email_already_claimed');
    transaction.set(claimReference, emailCode.claim);
    transaction.delete(codeReference);
    markEmailVerified(transaction, profile);
    return true;
  });
  if (!isCorrect) throw new ApiError('email_code_wrong');
}

/** After a reset, an address at the current university still counts; any other is released. */
export async function reapplyAddressClaims(userId: string): Promise<void> {
  await runTransaction(async (transaction) => {
    const profile = await findProfile(userId, transaction);
    for (const claim of await readQuery(queryAddressClaimsOf(userId), transaction)) {
      if (claim.universityId === profile?.universityId) markEmailVerified(transaction, profile);
      else transaction.delete(getAddressClaims().doc(claim.addressHash));
    }
  });
}
