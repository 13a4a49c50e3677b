import { AuthRequest, makeRedirectUri, type AuthRequestConfig } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { SignInProvider } from '../types/adapters';
import type { ClientIds } from './platformSignIn';

const GOOGLE_ENDPOINT = 'https://accounts.google.com/o/oauth2/v2/auth';
const APPLE_ENDPOINT = 'https://appleid.apple.com/auth/authorize';

async function requestTokenInPopup(
  authorizationEndpoint: string,
  config: Omit<AuthRequestConfig, 'redirectUri'>,
) {
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  const request = new AuthRequest({
    ...config,
    redirectUri: makeRedirectUri(),
    usePKCE: false,
    extraParams: { nonce, response_mode: 'fragment' },
  });
  const result = await request.promptAsync({ authorizationEndpoint });
  if (result.type === 'error') throw result.error ?? new Error('Platform sign-in failed.');
  return result.type === 'success' && result.params.id_token
    ? { idToken: result.params.id_token, rawNonce }
    : null;
}

export function createPlatformSignIn({
  googleClientId,
  appleClientId,
}: ClientIds): SignInProvider[] {
  // In the provider's popup, this passes the redirect to the opener and closes the window.
  maybeCompleteAuthSession();
  const providers: SignInProvider[] = [];
  if (appleClientId) {
    // Apple allows a fragment response only when no scope is requested.
    const config = { clientId: appleClientId, responseType: 'code id_token' };
    providers.push({
      name: 'Apple',
      requestToken: () => requestTokenInPopup(APPLE_ENDPOINT, config),
    });
  }
  if (googleClientId) {
    const config = {
      clientId: googleClientId,
      responseType: 'id_token',
      scopes: ['openid', 'email'],
    };
    providers.push({
      name: 'Google',
      requestToken: () => requestTokenInPopup(GOOGLE_ENDPOINT, config),
    });
  }
  return providers;
}
