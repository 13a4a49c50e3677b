import type { BackendSettings } from '../settings';
import { createKeyedHash } from '../utils/keyedHash';
import { normalizeEmailAddress } from '../utils/normalizeEmailAddress';
import { getCollection } from './database';

/** `bannedAddresses/{addressHash}` outlives a purge, so it names nobody. */
export const getBannedAddresses = () => getCollection<{ createdAt: Date }>('bannedAddresses');

export function hashSignInAddress(settings: BackendSettings, email: string): string {
  return createKeyedHash(settings, 'bannedAddress', normalizeEmailAddress(email));
}
