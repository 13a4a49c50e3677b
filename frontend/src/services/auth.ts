import { ApiError } from '@carrel/common/api/endpoint';
import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  getAuth,
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import type { SignInProvider } from '../types/adapters';
import { clearAccountStorage } from './accountStorage';
import { deleteExportedFiles } from './cacheFiles';
import { readDeviceSetting, writeDeviceSetting } from './deviceSettings';

interface Credentials {
  email: string;
  password: string;
}

const PROVIDER_IDS = { Google: 'google.com', Apple: 'apple.com' };

const ERROR_CODES: Record<string, string> = {
  'auth/invalid-credential': 'wrong_credentials',
  'auth/wrong-password': 'wrong_credentials',
  'auth/user-not-found': 'wrong_credentials',
  'auth/email-already-in-use': 'email_in_use',
  'auth/account-exists-with-different-credential': 'email_in_use',
  'auth/weak-password': 'weak_password',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/user-disabled': 'account_deleted',
  'auth/too-many-requests': 'rate_limited',
  'auth/network-request-failed': 'offline',
};

function throwAsApiError(error: unknown): never {
  throw new ApiError((error instanceof FirebaseError && ERROR_CODES[error.code]) || 'internal');
}

/**
 * Auth reports a restored session only after a network request. The last known id is reported
 * first, so that a returning person sees their stored data at once.
 */
export function watchUserId(onChange: (userId: string | null) => void): () => void {
  let hasAuthReported = false;
  void readDeviceSetting('signedInUserId').then(
    (userId) => userId && !hasAuthReported && onChange(userId),
  );
  return onAuthStateChanged(getAuth(), (user) => {
    hasAuthReported = true;
    void writeDeviceSetting('signedInUserId', user?.uid ?? '');
    onChange(user?.uid ?? null);
  });
}

export async function getIdToken({ forceRefresh = false } = {}): Promise<string | undefined> {
  await getAuth().authStateReady();
  return getAuth().currentUser?.getIdToken(forceRefresh).catch(throwAsApiError);
}

export async function signInWithPassword({ email, password }: Credentials): Promise<void> {
  await signInWithEmailAndPassword(getAuth(), email, password).catch(throwAsApiError);
}

export async function signUpWithPassword({ email, password }: Credentials): Promise<void> {
  await createUserWithEmailAndPassword(getAuth(), email, password).catch(throwAsApiError);
}

export async function signInWithProvider({ name, requestToken }: SignInProvider): Promise<void> {
  const token = await requestToken();
  if (!token) return;
  const credential = new OAuthProvider(PROVIDER_IDS[name]).credential(token);
  await signInWithCredential(getAuth(), credential).catch(throwAsApiError);
}

export async function signOutAndClearDevice(): Promise<void> {
  await clearAccountStorage();
  await signOut(getAuth());
  deleteExportedFiles();
}
