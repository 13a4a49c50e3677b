import { EMAIL_CODE_LIFETIME_MS } from '@carrel/common/api/verification';
import { useState } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { useSession } from '../../contexts/SessionContext';

interface StoredAddress {
  address: string | null;
  expiresAtMs: number;
}

/** The address that awaits its code. Stored, since a phone may end the app while mail is open. */
export function usePendingAddress() {
  const { storage } = useSession();
  const storageKey = `pendingAddress/${useAccount().profile.universityId}`;
  const [pendingAddress, setPendingAddress] = useState(() => {
    const stored = storage.read<StoredAddress>(storageKey);
    return stored && stored.expiresAtMs > Date.now() ? stored.address : null;
  });

  function savePendingAddress(address: string | null): void {
    setPendingAddress(address);
    storage.writeCache(storageKey, { address, expiresAtMs: Date.now() + EMAIL_CODE_LIFETIME_MS });
  }

  return { pendingAddress, savePendingAddress };
}
