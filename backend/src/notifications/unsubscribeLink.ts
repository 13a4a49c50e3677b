import type { BackendSettings } from '../settings';
import { createKeyedHash } from '../utils/keyedHash';

export const UNSUBSCRIBE_PATH = '/unsubscribe';

export function createUnsubscribeToken(settings: BackendSettings, userId: string): string {
  return createKeyedHash(settings, 'unsubscribe', userId);
}

export function createUnsubscribeUrl(settings: BackendSettings, userId: string): string {
  const parameters = new URLSearchParams({
    userId,
    token: createUnsubscribeToken(settings, userId),
  });
  return `${settings.API_URL}${UNSUBSCRIBE_PATH}?${parameters.toString()}`;
}
