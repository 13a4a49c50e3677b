import { partnerIdentityEndpoint } from '@carrel/common/api/reveal';
import { HOUR_MS } from '@carrel/common/duration';
import { getPartnerId, type Connection } from '@carrel/common/entities/connection';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../contexts/SessionContext';
import { useEndpointQuery } from './useEndpoint';

/** The other member as they may be shown now: pseudonym, real identity or "Deleted user". */
export function usePartner(connection: Connection) {
  const { t } = useTranslation();
  const session = useSession();
  const userId = getPartnerId(connection, session.userId);
  const persona = connection.personas[userId] ?? null;
  const isRevealed = connection.revealedAt !== null && connection.state === 'active';
  const identityQuery = useEndpointQuery(
    partnerIdentityEndpoint,
    { connectionId: connection.id },
    { enabled: isRevealed, staleTime: HOUR_MS },
  );
  const identity = (isRevealed && identityQuery.data?.identity) || null;

  // The name is kept on the device, so that it also shows after an offline start.
  const nameKey = `partnerName/${connection.id}`;
  const realName = isRevealed
    ? (identity?.realName ?? session.storage.read<string>(nameKey))
    : undefined;
  useEffect(() => {
    if (session.storage.read(nameKey) !== realName) session.storage.writeCache(nameKey, realName);
  }, [session, nameKey, realName]);

  return {
    userId,
    persona,
    identity,
    identityQuery,
    name: realName || (persona?.pseudonym ?? t('chat.deletedUser')),
    avatar: persona?.avatar ?? null,
    photoUrl: identity?.photoUrl ?? null,
  };
}
