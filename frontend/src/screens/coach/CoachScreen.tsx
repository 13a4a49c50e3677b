import { reviewResumeEndpoint, startInterviewEndpoint } from '@carrel/common/api/coach';
import { COACH_KINDS, type CoachKind } from '@carrel/common/entities/coachSession';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentTabs } from '../../components/SegmentTabs';
import { TabScreen } from '../../components/TabScreen';
import { ExploreTab } from './ExploreTab';
import { InterviewTab } from './InterviewTab';
import { ResumeTab } from './ResumeTab';
import { useExploreChat } from './useExploreChat';
import { useSessionLauncher } from './useSessionLauncher';

export function CoachScreen() {
  const { t } = useTranslation();
  const [kind, setKind] = useState<CoachKind>('resume');
  // Kept here, so that a running request survives a switch to another tab.
  const resumeLauncher = useSessionLauncher(
    reviewResumeEndpoint,
    'ResumeReview',
    kind === 'resume',
  );
  const interviewLauncher = useSessionLauncher(
    startInterviewEndpoint,
    'Interview',
    kind === 'interview',
  );
  const exploreChat = useExploreChat();
  return (
    <TabScreen title={t('tabs.Coach')} isScrollable={false} offlineMessage={t('coach.offline')}>
      <SegmentTabs
        tabs={COACH_KINDS}
        value={kind}
        getLabel={(tab) => t(`coach.kinds.${tab}`)}
        onChange={setKind}
      />
      {kind === 'resume' && <ResumeTab {...resumeLauncher} />}
      {kind === 'interview' && <InterviewTab {...interviewLauncher} />}
      {kind === 'explore' && <ExploreTab chat={exploreChat} />}
    </TabScreen>
  );
}
