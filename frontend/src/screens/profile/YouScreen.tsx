import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { MenuRow } from '../../components/MenuRow';
import { PersonHeading } from '../../components/PersonDetails';
import { RowGroup } from '../../components/RowGroup';
import { TabScreen } from '../../components/TabScreen';
import { useAccount } from '../../contexts/AccountContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinDetails } from '../../utils/formatters';
import { ModeratorLinks } from '../moderation/ModeratorLinks';
import { OfficeHoursRow } from '../officeHours/OfficeHoursRow';
import { ProgressSummary } from '../progress/ProgressSummary';
import { VerificationRow } from '../verification/VerificationRow';
import { AdulthoodPrompt } from './AdulthoodPrompt';
import { SanctionBanner } from './SanctionBanner';

export function YouScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user, profile, identity } = useAccount();

  return (
    <TabScreen
      title={t('tabs.You')}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Preferences')}
        />
      }
    >
      <SanctionBanner />
      <PersonHeading card={profile} />
      <ProgressSummary />
      {user.role === 'moderator' && <ModeratorLinks />}
      {profile.role !== 'student' && (
        <RowGroup caption={t(`roles.${profile.role}`)}>
          <MenuRow
            icon="compass-outline"
            label={t('mentoring.title')}
            onPress={() => navigation.navigate('Mentoring')}
          />
          <OfficeHoursRow />
        </RowGroup>
      )}
      <RowGroup caption={t('profile.title')}>
        <MenuRow
          icon="flag-outline"
          label={t('profile.goals')}
          detail={joinDetails(profile.goals.map((goal) => t(`goals.${goal}`)))}
          onPress={() => navigation.navigate('Goals')}
        />
        <MenuRow
          icon="happy-outline"
          label={t('profile.avatar')}
          onPress={() => navigation.navigate('Avatar')}
        />
        <MenuRow
          icon="school-outline"
          label={t('profile.university')}
          detail={profile.universityName ?? undefined}
          onPress={() => navigation.navigate('University')}
        />
        <MenuRow
          icon="lock-closed-outline"
          label={t('profile.identity')}
          detail={identity.realName}
          onPress={() => navigation.navigate('Identity')}
        />
        <VerificationRow />
        <MenuRow
          icon="eye-outline"
          label={t('profile.preview')}
          onPress={() => navigation.navigate('Preview')}
        />
        <AdulthoodPrompt />
      </RowGroup>
    </TabScreen>
  );
}
