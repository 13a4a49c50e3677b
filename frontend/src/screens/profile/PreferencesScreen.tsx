import { NATIVE_LANGUAGE_NAMES } from '@carrel/common/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import { LanguageDialog } from '../../components/LanguageDialog';
import { MenuRow } from '../../components/MenuRow';
import { PolicyLinks } from '../../components/PolicyLinks';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import { APPEARANCE_CHOICES, useAppearance } from '../../contexts/AppearanceContext';
import { useLanguage } from '../../contexts/LanguageContext';
import { useToast } from '../../contexts/ToastContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSaveProfile } from '../../hooks/useSaveProfile';
import { MapVisibilityRow } from '../map/MapVisibilityRow';
import { DataRightsRows } from './DataRightsRows';
import { NotificationRows } from './NotificationRows';
import { SignOutRow } from './SignOutRow';

export function PreferencesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { choice, saveChoice } = useAppearance();
  const { language } = useLanguage();
  const { showError } = useToast();
  const profileSave = useSaveProfile();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <StackScreen title={t('settings.title')}>
      <RowGroup>
        <MenuRow
          icon="language"
          label={t('settings.language')}
          detail={NATIVE_LANGUAGE_NAMES[language]}
          onPress={() => setIsChoosingLanguage(true)}
        />
      </RowGroup>
      <Section caption={t('settings.theme')}>
        <ChipGroup
          label={t('settings.theme')}
          options={APPEARANCE_CHOICES}
          value={choice}
          getLabel={(option) => t(`settings.themes.${option}`)}
          onChange={saveChoice}
        />
      </Section>
      <RowGroup caption={t('inbox.title')}>
        <NotificationRows />
      </RowGroup>
      <RowGroup caption={t('policy.privacy')}>
        <MapVisibilityRow />
        <MenuRow
          icon="ban-outline"
          label={t('safety.blockedPeople')}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
      </RowGroup>
      <RowGroup caption={t('settings.account')}>
        <SignOutRow />
        <DataRightsRows />
      </RowGroup>
      <PolicyLinks />
      {isChoosingLanguage && (
        <LanguageDialog
          onSelect={(selected) =>
            profileSave.mutate({ language: selected }, { onError: showError })
          }
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </StackScreen>
  );
}
