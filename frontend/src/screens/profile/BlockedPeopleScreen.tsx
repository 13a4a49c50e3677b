import {
  listBlocksEndpoint,
  unblockUserEndpoint,
  type BlockedPerson,
} from '@carrel/common/api/blocks';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorText } from '../../components/ErrorText';
import { PersonRow } from '../../components/PersonRow';
import { QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/StackScreen';
import { useEndpointMutation, useEndpointQuery } from '../../hooks/useEndpoint';

function BlockedPersonCard({ userId, persona }: BlockedPerson) {
  const { t } = useTranslation();
  const unblock = useEndpointMutation(unblockUserEndpoint, { invalidates: [listBlocksEndpoint] });
  return (
    <Card>
      <PersonRow
        avatar={persona?.avatar ?? null}
        name={persona?.pseudonym ?? t('errors.person_unavailable')}
        details={[persona && t(`roles.${persona.role}`)]}
      />
      <ErrorText error={unblock.error} />
      <ActionButton
        variant="quiet"
        label={t('safety.unblock')}
        isBusy={unblock.isPending}
        onPress={() => unblock.mutate({ userId })}
      />
    </Card>
  );
}

export function BlockedPeopleScreen() {
  const { t } = useTranslation();
  const query = useEndpointQuery(listBlocksEndpoint, {});
  return (
    <StackScreen title={t('safety.blockedPeople')}>
      <QueryView query={query}>
        {({ people }) =>
          people.length === 0 ? (
            <EmptyState icon="ban-outline" title={t('common.nothingYet')} />
          ) : (
            people.map((person) => <BlockedPersonCard key={person.userId} {...person} />)
          )
        }
      </QueryView>
    </StackScreen>
  );
}
