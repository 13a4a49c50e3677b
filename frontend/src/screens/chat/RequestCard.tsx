import { acceptConnectionEndpoint, dismissRequestEndpoint } from '@carrel/common/api/connections';
import type { Connection } from '@carrel/common/entities/connection';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { PersonRow } from '../../components/PersonRow';
import { SafetyMenu } from '../../components/SafetyMenu';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { usePartner } from '../../hooks/usePartner';
import { joinDetails } from '../../utils/formatters';
import { layout } from '../../utils/layout';

export function RequestCard({ request }: { request: Connection }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId, name, avatar, persona } = usePartner(request);
  const reference = { connectionId: request.id };
  const accept = useEndpointMutation(acceptConnectionEndpoint, {
    onSuccess: () => navigation.navigate('Chat', reference),
  });
  const dismiss = useEndpointMutation(dismissRequestEndpoint);
  const isReceived = request.userA === userId;
  const details = [
    persona && t(`roles.${persona.role}`),
    t('matches.score', { score: request.matchScore }),
  ];

  return (
    <Card>
      <View style={layout.row}>
        <AppPressable
          label={joinDetails([name, ...details])}
          onPress={() => navigation.navigate('Person', { userId })}
          style={layout.fill}
        >
          <PersonRow avatar={avatar} name={name} details={details} />
        </AppPressable>
        <SafetyMenu userId={userId} name={name} />
      </View>
      {request.requestNote !== '' && <AppText isUserText>{request.requestNote}</AppText>}
      <ErrorText error={accept.error ?? dismiss.error} />
      <ButtonRow>
        <ActionButton
          variant="quiet"
          label={t(isReceived ? 'common.decline' : 'common.withdraw')}
          isBusy={dismiss.isPending}
          onPress={() => dismiss.mutate(reference)}
        />
        {isReceived && (
          <ActionButton
            label={t('common.accept')}
            isBusy={accept.isPending}
            onPress={() => accept.mutate(reference)}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
