import { listUniversityMembersEndpoint } from '@carrel/common/api/map';
import type { MatchFilter } from '@carrel/common/api/matches';
import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ErrorText } from '../../components/ErrorText';
import { QueryView } from '../../components/QueryView';
import { useAccount } from '../../contexts/AccountContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { callEndpoint } from '../../services/apiClient';
import { layout } from '../../utils/layout';
import { SPACING } from '../../utils/theme';
import { PersonLink } from './PersonLink';
import { RoleChips } from '../../components/RoleChips';

function useUniversityMembers(universityId: string | null, role: MatchFilter) {
  return useInfiniteQuery({
    queryKey: [listUniversityMembersEndpoint.path, { universityId, role }],
    queryFn: ({ pageParam }) =>
      callEndpoint(listUniversityMembersEndpoint, { role, afterUserId: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ cards, hasMore }) => (hasMore ? cards.at(-1)?.userId : undefined),
    enabled: universityId !== null,
  });
}

function NoUniversityState() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={[layout.centered, layout.padded]}>
      <AppText tone="muted" isCentered>
        {t('map.noUniversity')}
      </AppText>
      <ActionButton
        variant="link"
        icon="school-outline"
        label={t('profile.university')}
        onPress={() => navigation.navigate('University')}
      />
    </View>
  );
}

/** The members of the viewer's university, below `children`, which say why there is no map. */
export function UniversityList({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { universityId, universityName } = useAccount().profile;
  const [role, setRole] = useState<MatchFilter>('everyone');
  const query = useUniversityMembers(universityId, role);

  const header = (
    <View>
      {children}
      {universityId && (
        <>
          <AppText role="heading" variant="name" style={styles.inset}>
            {universityName}
          </AppText>
          <RoleChips value={role} onChange={setRole} />
        </>
      )}
    </View>
  );
  const emptyState = universityId ? (
    <QueryView query={query}>
      {() => <EmptyState icon="school-outline" title={t('common.nothingYet')} />}
    </QueryView>
  ) : (
    <NoUniversityState />
  );
  const footer = (
    <View style={layout.padded}>
      {query.isFetchNextPageError && <ErrorText error={query.error} />}
      {query.hasNextPage && (
        <ActionButton
          variant="link"
          label={t('common.showMore')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );

  return (
    <FlashList
      data={query.data?.pages.flatMap((page) => page.cards) ?? []}
      keyExtractor={(card) => card.userId}
      renderItem={({ item }) => (
        <View style={styles.inset}>
          <PersonLink card={{ ...item, universityName: null }} />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: SPACING.md } });
