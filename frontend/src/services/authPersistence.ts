import * as SecureStore from 'expo-secure-store';
import { getReactNativePersistence } from 'firebase/auth';

/** Firebase's keys contain ":" and brackets, which SecureStore rejects. */
function toSecureStoreKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

export const authPersistence = getReactNativePersistence({
  getItem: (key) => SecureStore.getItemAsync(toSecureStoreKey(key)),
  setItem: (key, value) => SecureStore.setItemAsync(toSecureStoreKey(key), value),
  removeItem: (key) => SecureStore.deleteItemAsync(toSecureStoreKey(key)),
});
