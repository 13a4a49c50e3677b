import { hide as hideSplashScreen } from 'expo-splash-screen';
import { lazy, Suspense, useEffect, useState } from 'react';
import { LoadingState } from '../components/LoadingState';
import { QueryProvider } from '../contexts/QueryProvider';
import { watchUserId } from '../services/auth';
import { AuthNavigator } from './AuthNavigator';

// Firestore and every member screen stay out of the bundle that shows Welcome.
const SessionRoot = lazy(() => import('./SessionRoot'));

export function RootSwitch() {
  const [userId, setUserId] = useState<string | null>();
  useEffect(() => watchUserId(setUserId), []);
  useEffect(() => {
    if (userId !== undefined) hideSplashScreen();
  }, [userId]);

  if (userId === undefined) return null;
  return (
    <QueryProvider key={userId}>
      {userId === null ? (
        <AuthNavigator />
      ) : (
        <Suspense fallback={<LoadingState />}>
          <SessionRoot userId={userId} />
        </Suspense>
      )}
    </QueryProvider>
  );
}
