import * as SecureStore from 'expo-secure-store';
import { getReactNativePersistence } from 'firebase/auth';

// The default fails while an iPhone is locked, and lets a backup carry the token to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Firebase's keys contain ":" and brackets, which SecureStore rejects. */
function toSecureStoreKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

export const authPersistence = getReactNativePersistence({
  getItem: (key) => SecureStore.getItemAsync(toSecureStoreKey(key), OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(toSecureStoreKey(key), value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(toSecureStoreKey(key), OPTIONS),
});
