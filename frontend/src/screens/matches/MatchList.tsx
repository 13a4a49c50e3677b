import { listMatchesEndpoint, type Match, type MatchFilter } from '@carrel/common/api/matches';
import { isLapsedRequest } from '@carrel/common/entities/connection';
import { MAX_MATCH_COUNT } from '@carrel/common/limits';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { RoleChips } from '../../components/RoleChips';
import { useConnections } from '../../contexts/ConnectionsContext';
import { useToast } from '../../contexts/ToastContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEndpointQuery } from '../../hooks/useEndpoint';
import { useNow } from '../../hooks/useNow';
import { SPACING } from '../../utils/theme';
import { MatchCard } from './MatchCard';

export function MatchList() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<MatchFilter>('everyone');
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const now = useNow();
  const connectedIds =
    useConnections()
      ?.filter((connection) => !isLapsedRequest(connection, now))
      .flatMap((connection) => connection.memberIds) ?? [];
  const query = useEndpointQuery(listMatchesEndpoint, { filter }, { refetchOnWindowFocus: false });
  const refresh = useMutation({
    mutationFn: () => query.refetch({ throwOnError: true }),
    onError: useToast().showError,
  });

  // Handled cards are hidden locally, because a new list costs over a hundred reads.
  const hiddenIds = new Set([...skippedIds, ...connectedIds]);

  function renderMatches({ matches }: { matches: Match[] }) {
    const visibleMatches = matches.filter(({ card }) => !hiddenIds.has(card.userId));
    return (
      <>
        {visibleMatches.map((match) => (
          <MatchCard
            key={match.card.userId}
            match={match}
            onSkipped={() => setSkippedIds((ids) => [...ids, match.card.userId])}
          />
        ))}
        {visibleMatches.length === 0 && matches.length < MAX_MATCH_COUNT && (
          <EmptyState icon="telescope-outline" title={t('matches.empty')}>
            <ActionButton
              label={t('matches.editGoals')}
              onPress={() => navigation.navigate('Goals')}
            />
          </EmptyState>
        )}
        <ActionButton
          variant="link"
          icon="refresh"
          label={t('matches.findMore')}
          isBusy={refresh.isPending}
          onPress={() => refresh.mutate()}
        />
      </>
    );
  }

  return (
    <>
      <RoleChips value={filter} onChange={setFilter} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl refreshing={refresh.isPending} onRefresh={() => refresh.mutate()} />
        }
      >
        <QueryView query={query}>{renderMatches}</QueryView>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, padding: SPACING.md, paddingTop: SPACING.sm },
});
