import { requestRevealEndpoint, withdrawRevealEndpoint } from '@carrel/common/api/reveal';
import type { Connection } from '@carrel/common/entities/connection';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AdultNotice } from '../../components/AdultNotice';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { ErrorText } from '../../components/ErrorText';
import { IconButton } from '../../components/IconButton';
import { PersonRow } from '../../components/PersonRow';
import { useAccount } from '../../contexts/AccountContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { usePartner } from '../../hooks/usePartner';

export type RevealStage = 'idle' | 'waiting' | 'invited';

interface RevealDialogProps {
  connection: Connection;
  stage: RevealStage;
  onClose: () => void;
}

export function RevealDialog({ connection, stage, onClose }: RevealDialogProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { profile, identity } = useAccount();
  const { persona } = usePartner(connection);
  const connectionId = connection.id;
  const request = useEndpointMutation(requestRevealEndpoint);
  const withdrawal = useEndpointMutation(withdrawRevealEndpoint);

  function editIdentity() {
    onClose();
    navigation.navigate('Identity');
  }

  if (!identity.realName) {
    return (
      <Dialog title={t('reveal.title')} message={t('errors.real_name_required')} onClose={onClose}>
        <ActionButton label={t('profile.identity')} onPress={editIdentity} />
      </Dialog>
    );
  }

  return (
    <Dialog title={t('reveal.title')} message={t('reveal.explanation')} onClose={onClose}>
      <AdultNotice partnerRole={persona?.role} />
      <Card>
        <PersonRow
          avatar={profile.avatar}
          photoUrl={identity.photoUrl}
          name={identity.realName}
          details={[t('profile.afterReveal')]}
        >
          <IconButton icon="create-outline" label={t('common.edit')} onPress={editIdentity} />
        </PersonRow>
      </Card>
      <ErrorText error={request.error ?? withdrawal.error} />
      {stage === 'waiting' && <Banner icon="hourglass-outline" message={t('common.waiting')} />}
      {stage === 'waiting' ? (
        <ActionButton
          variant="quiet"
          label={t('common.withdraw')}
          isBusy={withdrawal.isPending}
          onPress={() => withdrawal.mutate({ connectionId })}
        />
      ) : (
        <ActionButton
          label={t(stage === 'invited' ? 'common.accept' : 'reveal.request')}
          isBusy={request.isPending}
          onPress={() => request.mutate({ connectionId })}
        />
      )}
    </Dialog>
  );
}
