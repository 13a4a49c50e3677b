import * as AppleAuthentication from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { discovery as googleDiscovery } from 'expo-auth-session/providers/google';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { SignInProvider } from '../types/adapters';

export interface ClientIds {
  googleClientId?: string;
  appleClientId?: string;
}

async function requestGoogleToken(clientId: string) {
  const redirectUri = `${Constants.expoConfig?.ios?.bundleIdentifier}:/oauthredirect`;
  const request = new AuthRequest({ clientId, redirectUri, scopes: ['openid', 'email'] });
  const result = await request.promptAsync(googleDiscovery);
  if (result.type === 'error') throw result.error ?? new Error('Google sign-in failed.');
  if (result.type !== 'success' || !result.params.code) return null;
  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: result.params.code,
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    googleDiscovery,
  );
  return idToken ? { idToken } : null;
}

async function requestAppleToken() {
  const rawNonce = randomUUID();
  try {
    const { identityToken } = await AppleAuthentication.signInAsync({
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
    return identityToken ? { idToken: identityToken, rawNonce } : null;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED')
      return null;
    throw error;
  }
}

export function createPlatformSignIn({
  googleClientId,
  appleClientId,
}: ClientIds): SignInProvider[] {
  const providers: SignInProvider[] = [];
  if (appleClientId && Platform.OS === 'ios')
    providers.push({ name: 'Apple', requestToken: requestAppleToken });
  if (googleClientId)
    providers.push({ name: 'Google', requestToken: () => requestGoogleToken(googleClientId) });
  return providers;
}
