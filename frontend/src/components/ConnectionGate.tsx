import type { Connection } from '@carrel/common/entities/connection';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnections } from '../contexts/ConnectionsContext';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';
import { StackScreen } from './StackScreen';

interface ConnectionGateProps {
  connectionId: string;
  children: (connection: Connection) => ReactNode;
}

/** Resolves a route's connection id, and renders a whole screen while it loads or if it is unknown. */
export function ConnectionGate({ connectionId, children }: ConnectionGateProps) {
  const { t } = useTranslation();
  const connections = useConnections();
  const connection = connections?.find(({ id }) => id === connectionId);
  if (connection) return children(connection);
  return (
    <StackScreen title={t('tabs.Chats')}>
      {connections ? (
        <EmptyState icon="help-circle-outline" title={t('errors.not_found')} />
      ) : (
        <LoadingState />
      )}
    </StackScreen>
  );
}
