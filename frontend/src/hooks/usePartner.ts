import { partnerIdentityEndpoint } from '@carrel/common/api/reveal';
import { HOUR_MS } from '@carrel/common/duration';
import { getPartnerId, type Connection } from '@carrel/common/entities/connection';
import { useTranslation } from 'react-i18next';
import { useSession } from '../contexts/SessionContext';
import { useEndpointQuery } from './useEndpoint';

/** The other member as they may be shown now: pseudonym, real identity or "Deleted user". */
export function usePartner(connection: Connection) {
  const { t } = useTranslation();
  const userId = getPartnerId(connection, useSession().userId);
  const persona = connection.personas[userId] ?? null;
  const isRevealed = connection.revealedAt !== null && connection.state === 'active';
  const identityQuery = useEndpointQuery(
    partnerIdentityEndpoint,
    { connectionId: connection.id },
    { enabled: isRevealed, staleTime: HOUR_MS },
  );
  const identity = (isRevealed && identityQuery.data?.identity) || null;
  return {
    userId,
    persona,
    identity,
    name: identity?.realName || (persona?.pseudonym ?? t('chat.deletedUser')),
    avatar: persona?.avatar ?? null,
    photoUrl: identity?.photoUrl ?? null,
  };
}
