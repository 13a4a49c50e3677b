import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { enableScreens } from 'react-native-screens';
import { App } from './App';
import { startConnectivityMonitor } from './services/connectivity';
import { initializeFirebase } from './services/firebaseApp';
import type { Adapters } from './types/adapters';
import type { AppSettings } from './types/settings';

/** Called once, by an entry point. */
export function startApp(settings: AppSettings, adapters: Adapters): void {
  void preventAutoHideAsync();
  // Already the default on phones. On the web it removes hidden tabs from the keyboard's focus order.
  enableScreens();
  initializeFirebase(settings);
  startConnectivityMonitor(`${settings.apiUrl}/health`);
  registerRootComponent(() => <App adapters={adapters} />);
}
