import { Prompt_600SemiBold } from '@expo-google-fonts/prompt/600SemiBold';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppFrame } from './components/AppFrame';
import { ErrorBoundary } from './components/ErrorBoundary';
import { AdaptersContext } from './contexts/AdaptersContext';
import { AppearanceProvider } from './contexts/AppearanceContext';
import { LanguageProvider } from './contexts/LanguageContext';
import { RecoveryProvider } from './contexts/RecoveryContext';
import { ToastProvider } from './contexts/ToastContext';
import { RootSwitch } from './navigation/RootSwitch';
import type { Adapters } from './types/adapters';

export function App({ adapters }: { adapters: Adapters }) {
  const [areFontsLoaded, fontError] = useFonts({
    Prompt_600SemiBold,
    Roboto_400Regular,
    Roboto_700Bold,
    ...Ionicons.font,
  });
  return (
    <SafeAreaProvider>
      <AdaptersContext value={adapters}>
        <AppearanceProvider>
          <LanguageProvider>
            <AppFrame>
              <RecoveryProvider>
                <ErrorBoundary>
                  <ToastProvider>{(areFontsLoaded || fontError) && <RootSwitch />}</ToastProvider>
                </ErrorBoundary>
              </RecoveryProvider>
            </AppFrame>
          </LanguageProvider>
        </AppearanceProvider>
      </AdaptersContext>
    </SafeAreaProvider>
  );
}
