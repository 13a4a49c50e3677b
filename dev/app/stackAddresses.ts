import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { getStackAddresses } from '../addresses';

const serverUrl = new URL(
  Platform.OS === 'web' ? location.href : `http://${Constants.expoConfig?.hostUri}`,
);

/** The addresses of the local stack that served this app. */
export const stackAddresses = getStackAddresses(Number(serverUrl.port), serverUrl.hostname);
