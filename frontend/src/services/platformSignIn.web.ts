import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { SignInProvider } from '../types/adapters';
import type { ClientIds } from './platformSignIn';

const GOOGLE_ENDPOINT = 'https://accounts.google.com/o/oauth2/v2/auth';

async function requestGoogleToken(clientId: string) {
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  const request = new AuthRequest({
    clientId,
    responseType: 'id_token',
    scopes: ['openid', 'email'],
    redirectUri: makeRedirectUri(),
    usePKCE: false,
    extraParams: { nonce, response_mode: 'fragment' },
  });
  const result = await request.promptAsync({ authorizationEndpoint: GOOGLE_ENDPOINT });
  if (result.type === 'error') throw result.error ?? new Error('Platform sign-in failed.');
  return result.type === 'success' && result.params.id_token
    ? { idToken: result.params.id_token, rawNonce }
    : null;
}

/** Apple is iOS-only: its web flow sends an e-mail address only to a server, and sign-up needs one. */
export function createPlatformSignIn({ googleClientId }: ClientIds): SignInProvider[] {
  // In the provider's popup, this passes the redirect to the opener and closes the window.
  maybeCompleteAuthSession();
  if (!googleClientId) return [];
  return [{ name: 'Google', requestToken: () => requestGoogleToken(googleClientId) }];
}
