import { listIdReviewsEndpoint, type MemberSummary } from '@carrel/common/api/moderation';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '../../components/AppPressable';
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

function IdRequestCard({ userId, persona, createdAt }: MemberSummary & { createdAt: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatRecentDate } = useLanguage();
  return (
    <AppPressable
      label={joinDetails([getPersonaName(t, persona), t('moderation.actions.viewId')])}
      onPress={() => navigation.navigate('IdCase', { userId })}
    >
      <Card>
        <MemberRow
          persona={persona}
          details={[persona && t(`roles.${persona.role}`), formatRecentDate(new Date(createdAt))]}
        >
          <Icon name="chevron-forward" size={18} tone="muted" />
        </MemberRow>
      </Card>
    </AppPressable>
  );
}

export function VerificationQueueScreen() {
  const { t } = useTranslation();
  return (
    <ModeratorScreen title={t('moderation.screens.VerificationReview')} isScrollable={false}>
      <PagedList
        endpoint={listIdReviewsEndpoint}
        getKey={(request) => request.userId}
        renderItem={(request) => <IdRequestCard {...request} />}
        emptyState={<EmptyState icon="checkmark-done-outline" title={t('common.allDone')} />}
      />
    </ModeratorScreen>
  );
}
