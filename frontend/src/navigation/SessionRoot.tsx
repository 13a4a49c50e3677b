import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../components/ActionButton';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { AccountContext } from '../contexts/AccountContext';
import { useLanguage } from '../contexts/LanguageContext';
import { SessionProvider, useSession } from '../contexts/SessionContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { useLiveData } from '../hooks/useLiveData';
import { OnboardingFlow } from '../screens/onboarding/OnboardingFlow';
import { BannedScreen } from '../screens/profile/BannedScreen';
import { getIdentitySource, getProfileSource, getUserSource } from '../services/account';
import { signOutAndClearDevice } from '../services/auth';
import { MemberNavigator } from './MemberNavigator';

function AccountSwitch() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { userId } = useSession();
  const { changeLanguage } = useLanguage();
  const user = useLiveData(getUserSource(userId));
  const profile = useLiveData(getProfileSource(userId));
  const identity = useLiveData(getIdentitySource(userId));
  const account = useMemo(
    () => user && profile && identity && { user, profile, identity },
    [user, profile, identity],
  );

  const isDeleting = user?.status === 'deleting';
  useEffect(() => {
    if (isDeleting) void signOutAndClearDevice();
  }, [isDeleting]);

  const language = profile?.language;
  useEffect(() => {
    // If the catalogue cannot be loaded, the current language stays until the next start.
    if (language) changeLanguage(language).catch(() => undefined);
  }, [language, changeLanguage]);

  if (user === null) return <OnboardingFlow />;
  if (!account || isDeleting)
    return (
      <Screen
        title={null}
        footer={
          !isOnline && (
            <ActionButton
              variant="link"
              label={t('settings.signOut')}
              onPress={signOutAndClearDevice}
            />
          )
        }
      >
        <LoadingState />
      </Screen>
    );
  return (
    <AccountContext value={account}>
      {account.user.status === 'banned' ? <BannedScreen /> : <MemberNavigator />}
    </AccountContext>
  );
}

export default function SessionRoot({ userId }: { userId: string }) {
  return (
    <SessionProvider userId={userId}>
      <AccountSwitch />
    </SessionProvider>
  );
}
