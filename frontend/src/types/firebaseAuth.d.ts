import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Exported by the package's react-native build, but missing from its default type declarations.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
