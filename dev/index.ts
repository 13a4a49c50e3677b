import { startApp } from '@carrel/frontend/src/startApp';
import { callTransport } from './app/call/callTransport';
import { emulatorSignIn } from './app/emulatorSignIn';
import { MapView } from './app/map/MapView';
import { stackAddresses } from './app/stackAddresses';
import { MemoryPushChannel } from './MemoryPushChannel';

const { apiUrl, authUrl, firestoreUrl, projectId } = stackAddresses;

startApp(
  { apiUrl, authUrl, firestoreUrl, firebaseProjectId: projectId, firebaseApiKey: 'emulator' },
  { platformSignIn: emulatorSignIn, pushChannel: new MemoryPushChannel(), callTransport, MapView },
);
