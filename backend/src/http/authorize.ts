import { ApiError, type Endpoint, type RateLimit } from '@carrel/common/api/endpoint';
import type { Profile } from '@carrel/common/entities/profile';
import type { Request } from 'express';
import { FirebaseAuthError, getAuth, type DecodedIdToken } from 'firebase-admin/auth';
import type { BackendContext } from '../context';
import { findProfile } from '../models/profiles';
import { findUser, type AuthUser } from '../models/users';
import { enforceRequestLimit } from './requestLimit';

const DEFAULT_RATE_LIMIT: RateLimit = { maxCount: 120, windowSeconds: 60 };

const INVALID_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

export interface CallerByAccess {
  public: null;
  signedIn: AuthUser;
  member: Profile;
  moderator: Profile;
}

async function verifyToken(request: Request, checkRevoked: boolean): Promise<DecodedIdToken> {
  const token = request.get('authorization')?.replace(/^Bearer /, '') ?? '';
  try {
    return await getAuth().verifyIdToken(token, checkRevoked);
  } catch (error) {
    // An Auth outage or a missing IAM role is the server's fault, and must reach the log.
    const isTokenInvalid =
      error instanceof FirebaseAuthError && INVALID_TOKEN_CODES.includes(error.code);
    throw isTokenInvalid ? new ApiError('unauthenticated') : error;
  }
}

export async function authorizeRequest(
  context: BackendContext,
  { path, access, rateLimit = DEFAULT_RATE_LIMIT }: Endpoint,
  request: Request,
): Promise<CallerByAccess[keyof CallerByAccess]> {
  if (access === 'public') {
    await enforceRequestLimit(context, `${path}:${request.ip}`, rateLimit);
    return null;
  }
  // A `signedIn` caller may have no documents, so Auth must confirm that the account still exists.
  const token = await verifyToken(request, access === 'signedIn');
  // A token outlives a ban or a withdrawn claim by up to an hour, so the documents decide.
  const [profile, user] = await Promise.all([
    access === 'signedIn' ? undefined : findProfile(token.uid),
    access === 'moderator' ? findUser(token.uid) : undefined,
    enforceRequestLimit(context, `${path}:${token.uid}`, rateLimit),
  ]);
  if (access === 'signedIn') return { userId: token.uid, email: token.email ?? null };
  if (profile?.status !== 'active') throw new ApiError('forbidden');
  const isModerator = token.moderator === true && user?.role === 'moderator';
  if (access === 'moderator' && !isModerator) throw new ApiError('forbidden');
  return profile;
}
