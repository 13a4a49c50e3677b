import { dismissRequestEndpoint } from '@carrel/common/api/connections';
import type { Connection } from '@carrel/common/entities/connection';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { PersonRow } from '../../components/PersonRow';
import { SafetyMenu } from '../../components/SafetyMenu';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { usePartner } from '../../hooks/usePartner';

/** A request that can no longer be accepted, kept so that its note can be reported. */
export function WithdrawnRequestCard({ request }: { request: Connection }) {
  const { t } = useTranslation();
  const { userId, name, avatar } = usePartner(request);
  const dismiss = useEndpointMutation(dismissRequestEndpoint);
  return (
    <Card>
      <PersonRow avatar={avatar} name={name} details={[t('errors.request_closed')]}>
        <SafetyMenu userId={userId} name={name} />
      </PersonRow>
      <AppText isUserText>{request.requestNote}</AppText>
      <ErrorText error={dismiss.error} />
      <ActionButton
        variant="quiet"
        label={t('common.delete')}
        isBusy={dismiss.isPending}
        onPress={() => dismiss.mutate({ connectionId: request.id })}
      />
    </Card>
  );
}
