import { liftBanEndpoint, listBansEndpoint, type BanSummary } from '@carrel/common/api/moderation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { useLanguage } from '../../contexts/LanguageContext';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { MemberRow } from './MemberRow';
import { ModeratorScreen } from './ModeratorScreen';
import { PagedList } from './PagedList';
import { getPersonaName } from './partyLabels';
import { Quotation } from './Quotation';

function BanCard({ ban, onLift }: { ban: BanSummary; onLift: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useLanguage();
  return (
    <Card testID="ban-card">
      <MemberRow persona={ban.persona} />
      <Quotation
        source={[t(`reportReasons.${ban.reason}`), formatDate(new Date(ban.createdAt), 'date')]}
        text={ban.note}
      />
      <ActionButton variant="quiet" label={t('moderation.actions.liftBan')} onPress={onLift} />
    </Card>
  );
}

function LiftBanDialog({ ban, onClose }: { ban: BanSummary; onClose: () => void }) {
  const { t } = useTranslation();
  const mutation = useEndpointMutation(liftBanEndpoint, {
    invalidates: [listBansEndpoint],
    onSuccess: onClose,
  });
  return (
    <ConfirmDialog
      title={getPersonaName(t, ban.persona)}
      confirmLabel={t('moderation.actions.liftBan')}
      mutation={mutation}
      onConfirm={() => mutation.mutate({ userId: ban.userId })}
      onClose={onClose}
    />
  );
}

export function BansScreen() {
  const { t } = useTranslation();
  const [selectedBan, setSelectedBan] = useState<BanSummary | null>(null);
  return (
    <ModeratorScreen title={t('moderation.screens.Bans')} isScrollable={false}>
      <PagedList
        endpoint={listBansEndpoint}
        getKey={(ban) => ban.userId}
        renderItem={(ban) => <BanCard ban={ban} onLift={() => setSelectedBan(ban)} />}
        emptyState={<EmptyState icon="ban-outline" title={t('common.nothingYet')} />}
      />
      {selectedBan && <LiftBanDialog ban={selectedBan} onClose={() => setSelectedBan(null)} />}
    </ModeratorScreen>
  );
}
