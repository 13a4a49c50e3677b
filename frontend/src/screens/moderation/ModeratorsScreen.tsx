import {
  listModeratorsEndpoint,
  setModeratorEndpoint,
  type MemberSummary,
} from '@carrel/common/api/moderation';
import { getPartnerId } from '@carrel/common/entities/connection';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Section } from '../../components/Section';
import { useConnections } from '../../contexts/ConnectionsContext';
import { useSession } from '../../contexts/SessionContext';
import { useEndpointMutation, useEndpointQuery } from '../../hooks/useEndpoint';
import { joinDetails } from '../../utils/formatters';
import { MemberRow } from './MemberRow';
import { ModeratorScreen } from './ModeratorScreen';
import { getPersonaName } from './partyLabels';

function RoleChangeRow({ userId, persona, isModerator }: MemberSummary & { isModerator: boolean }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useEndpointMutation(setModeratorEndpoint, {
    invalidates: [listModeratorsEndpoint],
    onSuccess: () => setIsConfirming(false),
  });
  const name = getPersonaName(t, persona);
  const label = t(`moderation.actions.${isModerator ? 'withdrawModerator' : 'grantModerator'}`);
  return (
    <MemberRow persona={persona}>
      <IconButton
        icon={isModerator ? 'remove-circle-outline' : 'add-circle-outline'}
        tone={isModerator ? 'danger' : 'accent'}
        label={joinDetails([label, name])}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={name}
          confirmLabel={label}
          mutation={mutation}
          onConfirm={() => mutation.mutate({ userId, isModerator: !isModerator })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </MemberRow>
  );
}

function CurrentModerators({ moderators }: { moderators: MemberSummary[] }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  return (
    <Card>
      {moderators.map((moderator) =>
        moderator.userId === userId ? (
          <MemberRow key={userId} persona={moderator.persona} details={[t('tabs.You')]} />
        ) : (
          <RoleChangeRow key={moderator.userId} {...moderator} isModerator />
        ),
      )}
    </Card>
  );
}

function Candidates({ moderators }: { moderators: MemberSummary[] }) {
  const { t } = useTranslation();
  const session = useSession();
  const candidates = (useConnections() ?? [])
    .filter(({ state }) => state === 'active')
    .map((connection) => {
      const userId = getPartnerId(connection, session.userId);
      return { userId, persona: connection.personas[userId] ?? null };
    })
    .filter(({ userId }) => !moderators.some((moderator) => moderator.userId === userId));
  return (
    <Section caption={t('moderation.actions.grantModerator')}>
      <AppText tone="muted">{t('moderation.grantHint')}</AppText>
      {candidates.length > 0 && (
        <Card>
          {candidates.map((candidate) => (
            <RoleChangeRow key={candidate.userId} {...candidate} isModerator={false} />
          ))}
        </Card>
      )}
    </Section>
  );
}

export function ModeratorsScreen() {
  const { t } = useTranslation();
  const query = useEndpointQuery(listModeratorsEndpoint, {}, { staleTime: 0 });
  return (
    <ModeratorScreen title={t('moderation.screens.Moderators')}>
      <QueryView query={query}>
        {({ moderators }) => (
          <>
            <CurrentModerators moderators={moderators} />
            <Candidates moderators={moderators} />
          </>
        )}
      </QueryView>
    </ModeratorScreen>
  );
}
