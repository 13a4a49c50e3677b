import { listReportsEndpoint } from '@carrel/common/api/moderation';
import { involvesMinor, type ReportSummary } from '@carrel/common/entities/moderation';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { useLanguage } from '../../contexts/LanguageContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinDetails } from '../../utils/formatters';
import { MemberRow } from './MemberRow';
import { ModeratorScreen } from './ModeratorScreen';
import { PagedList } from './PagedList';
import { getPersonaName } from './partyLabels';
import { ReportTags } from './ReportTags';

function ReportCard({ report }: { report: ReportSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatRecentDate } = useLanguage();
  const { id, target, targetPersona, reason, note, createdAt } = report;
  return (
    <AppPressable
      label={joinDetails([
        getPersonaName(t, targetPersona),
        t(`reportReasons.${reason}`),
        involvesMinor(report) && t('moderation.involvesMinor'),
      ])}
      onPress={() => navigation.navigate('ReportCase', { reportId: id })}
    >
      <Card>
        <MemberRow
          persona={targetPersona}
          details={[t(`roles.${target.role}`), formatRecentDate(new Date(createdAt))]}
        >
          <Icon name="chevron-forward" size={18} tone="muted" />
        </MemberRow>
        <ReportTags report={report} />
        {note !== '' && (
          <AppText isUserText numberOfLines={2}>
            {note}
          </AppText>
        )}
      </Card>
    </AppPressable>
  );
}

export function ReportQueueScreen() {
  const { t } = useTranslation();
  return (
    <ModeratorScreen title={t('moderation.screens.Reports')} isScrollable={false}>
      <PagedList
        endpoint={listReportsEndpoint}
        getKey={(report) => report.id}
        renderItem={(report) => <ReportCard report={report} />}
        emptyState={<EmptyState icon="checkmark-done-outline" title={t('common.allDone')} />}
      />
    </ModeratorScreen>
  );
}
