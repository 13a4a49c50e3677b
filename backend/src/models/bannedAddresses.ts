import type { BackendSettings } from '../settings';
import { createKeyedHash } from '../utils/keyedHash';
import { getCollection } from './database';

/** The document outlives a purge, so its id is a keyed hash and it names nobody. */
export function getBannedAddressReference(settings: BackendSettings, email: string) {
  const addressWithoutTag = email.toLowerCase().replace(/\+[^@]*@/, '@');
  const addressHash = createKeyedHash(settings, 'bannedAddress', addressWithoutTag);
  return getCollection<{ createdAt: Date }>('bannedAddresses').doc(addressHash);
}
