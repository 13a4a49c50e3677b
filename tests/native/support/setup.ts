import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { NativeModules } from 'react-native';
import { resetApi } from './fakeApiClient';
import { setSignedInUser } from './fakeAuth';
import { resetDocuments } from './fakeFirestore';

// The network boundary.
jest.mock('firebase/app', () => ({
  getApp: () => ({}),
  initializeApp: () => ({}),
  FirebaseError: Error,
}));
jest.mock('firebase/auth', () => jest.requireActual('./fakeAuth'));
jest.mock('firebase/firestore', () => jest.requireActual('./fakeFirestore'));
jest.mock('../../../frontend/src/services/apiClient', () => jest.requireActual('./fakeApiClient'));

// Native modules that jest-expo does not cover.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  createURL: (path: string) => `carrel:/${path}`,
}));

// The date picker requires its Android modules at import.
for (const name of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  NativeModules[name] = {};
}

// FlashList renders no rows without a size. Its own jestSetup file refers to a missing export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 80 }),
}));

// Hermes lacks these, so code that relies on one must fail here too.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Array.prototype, 'toSorted');

configure({ asyncUtilTimeout: 30_000 });

const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);

beforeEach(async () => {
  consoleError.mockClear();
  resetApi();
  resetDocuments();
  setSignedInUser(null);
  await AsyncStorage.clear();
});

// React and React Native report invalid props and caught crashes through console.error.
afterEach(() => {
  const messages = consoleError.mock.calls.map((parameters) => format(...parameters));
  // The app's own timers update state between the steps of a test.
  expect(messages.filter((message) => !message.includes('not wrapped in act('))).toEqual([]);
});
