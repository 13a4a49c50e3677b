import { buildEmptyProgress } from '@carrel/common/entities/progress';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../components/LoadingState';
import { SegmentTabs } from '../../components/SegmentTabs';
import { StackScreen } from '../../components/StackScreen';
import { useSession } from '../../contexts/SessionContext';
import { useLiveData } from '../../hooks/useLiveData';
import { getProgressSource } from '../../services/progress';
import { AchievementsTab } from './AchievementsTab';
import { LeaderboardTab } from './LeaderboardTab';
import { OverviewTab } from './OverviewTab';

const TABS = ['overview', 'achievements', 'leaderboard'] as const;
const COMPONENTS_BY_TAB = {
  overview: OverviewTab,
  achievements: AchievementsTab,
  leaderboard: LeaderboardTab,
};

export function ProgressScreen() {
  const { t } = useTranslation();
  const { userId } = useSession();
  const progress = useLiveData(getProgressSource(userId));
  const [tab, setTab] = useState<(typeof TABS)[number]>('overview');
  const TabContent = COMPONENTS_BY_TAB[tab];
  return (
    <StackScreen title={t('progress.title')} isScrollable={false}>
      <SegmentTabs
        tabs={TABS}
        value={tab}
        getLabel={(name) => t(`progress.tabs.${name}`)}
        onChange={setTab}
      />
      {progress === undefined ? (
        <LoadingState />
      ) : (
        <TabContent progress={progress ?? buildEmptyProgress(userId)} />
      )}
    </StackScreen>
  );
}
