import { startApp } from '@carrel/frontend/src/startApp';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { getStackAddresses } from './addresses';
import { callTransport } from './app/call/callTransport';
import { emulatorSignIn } from './app/emulatorSignIn';
import { MapView } from './app/map/MapView';
import { MemoryPushChannel } from './MemoryPushChannel';

const serverUrl = new URL(
  Platform.OS === 'web' ? location.href : `http://${Constants.expoConfig?.hostUri}`,
);
const { apiUrl, authUrl, firestoreUrl, projectId } = getStackAddresses(
  Number(serverUrl.port),
  serverUrl.hostname,
);

startApp(
  { apiUrl, authUrl, firestoreUrl, firebaseProjectId: projectId, firebaseApiKey: 'emulator' },
  { platformSignIn: emulatorSignIn, pushChannel: new MemoryPushChannel(), callTransport, MapView },
);
