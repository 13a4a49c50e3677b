import { useTranslation } from 'react-i18next';
import { AppPressable } from '../../components/AppPressable';
import { Icon } from '../../components/Icon';
import { useAccount } from '../../contexts/AccountContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinDetails } from '../../utils/formatters';
import { LevelCard } from './LevelCard';

export function ProgressSummary() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { xp, level } = useAccount().profile;
  return (
    <AppPressable
      label={joinDetails([
        t('progress.title'),
        t('progress.level', { level }),
        t('progress.xp', { total: xp }),
      ])}
      onPress={() => navigation.navigate('Progress')}
    >
      <LevelCard xp={xp} accessory={<Icon name="chevron-forward" size={18} tone="muted" />} />
    </AppPressable>
  );
}
