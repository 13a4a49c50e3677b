import { getReportEndpoint, type ReportDetails } from '@carrel/common/api/moderation';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { QueryView } from '../../components/QueryView';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { useLanguage } from '../../contexts/LanguageContext';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useEndpointQuery } from '../../hooks/useEndpoint';
import { joinDetails } from '../../utils/formatters';
import { DecisionHistory } from './DecisionHistory';
import { EvidenceList } from './EvidenceList';
import { MemberRow } from './MemberRow';
import { ModeratorScreen } from './ModeratorScreen';
import { getPartyDetails } from './partyLabels';
import { Quotation } from './Quotation';
import { ReportActions } from './ReportActions';
import { ReportTags } from './ReportTags';
import { useReportTranslation } from './useReportTranslation';

function ReportCase({ report }: { report: ReportDetails }) {
  const { t } = useTranslation();
  const { formatDate } = useLanguage();
  const reportedAt = formatDate(new Date(report.createdAt), 'dateTime');
  const { shownReport, translation, isComplete, query, toggleTranslation } =
    useReportTranslation(report);
  return (
    <>
      <MemberRow persona={report.targetPersona} details={getPartyDetails(t, report.target)} />
      <ReportTags report={report}>
        {report.openReportCount > 1 && (
          <Tag label={t('moderation.openReports', { total: report.openReportCount })} />
        )}
      </ReportTags>
      <Section caption={t('moderation.reporter')}>
        <Card>
          <Quotation
            source={[...getPartyDetails(t, report.reporter), reportedAt]}
            text={shownReport.note}
          />
        </Card>
      </Section>
      <EvidenceList report={shownReport} />
      {translation && (
        <AppText variant="detail" tone="muted" isCentered>
          {joinDetails([
            t(isComplete ? 'translation.translated' : 'translation.unavailable'),
            translation.modelLabel,
          ])}
        </AppText>
      )}
      <ErrorText error={query.error} />
      <ActionButton
        variant="link"
        icon="language"
        label={t(translation ? 'translation.showOriginal' : 'translation.showTranslation')}
        isBusy={query.isFetching}
        onPress={toggleTranslation}
      />
      <DecisionHistory entries={report.history} />
    </>
  );
}

export function ReportCaseScreen() {
  const { t } = useTranslation();
  const { reportId } = useRouteParams<'ReportCase'>();
  const query = useEndpointQuery(getReportEndpoint, { reportId }, { gcTime: 0 });
  return (
    <ModeratorScreen
      title={t('report.title')}
      footer={query.data && <ReportActions report={query.data} />}
    >
      <QueryView query={query}>{(report) => <ReportCase report={report} />}</QueryView>
    </ModeratorScreen>
  );
}
