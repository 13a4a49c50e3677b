import type { BackendSettings } from '../settings';
import { createKeyedHash } from '../utils/keyedHash';
import { normalizeEmailAddress } from '../utils/normalizeEmailAddress';
import { getCollection } from './database';

export const getBannedAddresses = () => getCollection<{ createdAt: Date }>('bannedAddresses');

/** The document outlives a purge, so its id is a keyed hash and it names nobody. */
export function getBannedAddressReference(settings: BackendSettings, email: string) {
  return getBannedAddresses().doc(
    createKeyedHash(settings, 'bannedAddress', normalizeEmailAddress(email)),
  );
}
