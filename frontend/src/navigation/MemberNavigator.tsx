import type { InitialState, LinkingOptions, ParamListBase } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { createURL } from 'expo-linking';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { useAdapters } from '../contexts/AdaptersContext';
import { ConnectionsProvider } from '../contexts/ConnectionsContext';
import { InboxProvider } from '../contexts/InboxContext';
import { OutboxProvider } from '../contexts/OutboxContext';
import { useRecovery } from '../contexts/RecoveryContext';
import { useSession } from '../contexts/SessionContext';
import { CallHost } from '../screens/call/CallHost';
import { LocationHost } from '../screens/map/LocationHost';
import { MeetupHost } from '../screens/meetup/MeetupHost';
import { CelebrationHost } from '../screens/progress/CelebrationHost';
import { MainTabs, TAB_PATHS } from './MainTabs';
import { STACK_SCREENS } from './stackScreens';
import { STACK_OPTIONS, ThemedNavigation } from './ThemedNavigation';

const Stack = createStackNavigator();

const SCREEN_ENTRIES = Object.entries(STACK_SCREENS);

const LINKING = {
  // The system delivers only the https host that app.config.ts associates.
  prefixes: [createURL('/'), 'https://*'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: TAB_PATHS },
      ...Object.fromEntries(SCREEN_ENTRIES.map(([name, { path }]) => [name, path])),
    },
  },
} as LinkingOptions<ParamListBase>;

interface ScreenLayoutProps {
  children: ReactElement;
  navigation: { goBack(): void; getState(): InitialState };
  route: { name: string };
}

function wrapInErrorBoundary({ children, navigation, route }: ScreenLayoutProps) {
  return (
    <ErrorBoundary
      onBack={route.name === 'Tabs' ? undefined : () => navigation.goBack()}
      getNavigationState={() => navigation.getState()}
    >
      {children}
    </ErrorBoundary>
  );
}

export function MemberNavigator() {
  const { userId } = useSession();
  const { pushChannel } = useAdapters();
  const { savedNavigationState, clearNavigationState } = useRecovery();
  // The container remounts its screens if `initialState` is removed while it reads the launch URL.
  const [initialState] = useState(savedNavigationState);
  useEffect(() => {
    // The inbox and mail still work when registration fails.
    pushChannel?.register(userId).catch(() => undefined);
  }, [pushChannel, userId]);

  return (
    <ConnectionsProvider>
      <InboxProvider>
        <OutboxProvider>
          <ThemedNavigation
            linking={LINKING}
            initialState={initialState}
            onReady={clearNavigationState}
          >
            <LocationHost>
              <CallHost>
                <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={wrapInErrorBoundary}>
                  <Stack.Screen name="Tabs" component={MainTabs} />
                  {SCREEN_ENTRIES.map(([name, { component }]) => (
                    <Stack.Screen key={name} name={name} component={component} />
                  ))}
                </Stack.Navigator>
                <MeetupHost />
                <CelebrationHost />
              </CallHost>
            </LocationHost>
          </ThemedNavigation>
        </OutboxProvider>
      </InboxProvider>
    </ConnectionsProvider>
  );
}
