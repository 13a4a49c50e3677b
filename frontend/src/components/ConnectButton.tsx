import { isOpenRequest } from '@carrel/common/entities/connection';
import type { PersonCard } from '@carrel/common/entities/profile';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnectionWith } from '../contexts/ConnectionsContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useNow } from '../hooks/useNow';
import { ActionButton } from './ActionButton';
import { ConnectDialog } from './ConnectDialog';

/** Sends a request, or shows where the existing connection stands. */
export function ConnectButton({
  person,
}: {
  person: Pick<PersonCard, 'userId' | 'pseudonym' | 'role'>;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const connection = useConnectionWith(person.userId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isRequestSent = connection?.userB === person.userId && isOpenRequest(connection, now);

  return (
    <>
      {connection?.state === 'active' ? (
        <ActionButton
          label={t('person.openChat')}
          onPress={() =>
            navigation.navigate('Chat', { connectionId: connection.id }, { pop: true })
          }
        />
      ) : (
        <ActionButton
          label={t(isRequestSent ? 'requests.sent' : 'matches.connect')}
          isDisabled={isRequestSent}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && <ConnectDialog person={person} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
