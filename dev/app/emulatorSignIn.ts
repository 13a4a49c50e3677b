import type { SignInProvider } from '@carrel/frontend/src/types/adapters';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

/** The Auth emulator accepts a JSON string of claims as a token. Each device gets its own account. */
function createProvider(name: SignInProvider['name']): SignInProvider {
  return {
    name,
    async requestToken() {
      const storageKey = `dev/${name}Subject`;
      const subject = (await AsyncStorage.getItem(storageKey)) ?? randomUUID();
      await AsyncStorage.setItem(storageKey, subject);
      return {
        idToken: JSON.stringify({
          sub: subject,
          email: `${subject}@example.com`,
          email_verified: true,
        }),
      };
    },
  };
}

export const emulatorSignIn = [createProvider('Apple'), createProvider('Google')];
