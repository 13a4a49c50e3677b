import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { SegmentTabs } from '../../components/SegmentTabs';
import { TabScreen } from '../../components/TabScreen';
import { useAccount } from '../../contexts/AccountContext';
import type { TabRoutes } from '../../navigation/routes';
import { OpeningsSection } from '../openings/OpeningsSection';
import { MatchList } from './MatchList';

const SECTIONS = ['people', 'openings'] as const;

export function MatchesScreen({ navigation, route }: BottomTabScreenProps<TabRoutes, 'Matches'>) {
  const { t } = useTranslation();
  const hasOpenings = useAccount().profile.role !== 'mentor';
  const section = hasOpenings && route.params?.section === 'openings' ? 'openings' : 'people';
  return (
    <TabScreen title={t('tabs.Matches')} isScrollable={false}>
      {hasOpenings && (
        <SegmentTabs
          tabs={SECTIONS}
          value={section}
          getLabel={(tab) => t(`matches.${tab}`)}
          onChange={(tab) => navigation.setParams({ section: tab })}
        />
      )}
      {section === 'openings' ? <OpeningsSection /> : <MatchList />}
    </TabScreen>
  );
}
