import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import { PersonDetails } from '../../components/PersonDetails';
import { StackScreen } from '../../components/StackScreen';
import { useAccount } from '../../contexts/AccountContext';

const STAGES = ['beforeReveal', 'afterReveal'] as const;

export function PreviewScreen() {
  const { t } = useTranslation();
  const { profile, identity } = useAccount();
  const [stage, setStage] = useState<(typeof STAGES)[number]>('beforeReveal');
  return (
    <StackScreen title={t('profile.preview')}>
      <ChipGroup
        label={t('profile.preview')}
        options={STAGES}
        value={stage}
        getLabel={(option) => t(`profile.${option}`)}
        onChange={setStage}
      />
      <PersonDetails card={profile} identity={stage === 'afterReveal' ? identity : null} />
    </StackScreen>
  );
}
