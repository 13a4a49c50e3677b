import {
  LEADERBOARD_SCOPES,
  leaderboardEndpoint,
  setListingEndpoint,
  type Leaderboard,
  type LeaderboardSelection,
} from '@carrel/common/api/progress';
import { LEADERBOARD_PERIODS, type Progress } from '@carrel/common/entities/progress';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { SwitchRow } from '../../components/SwitchRow';
import { useAccount } from '../../contexts/AccountContext';
import { useToast } from '../../contexts/ToastContext';
import { useEndpointMutation, useEndpointQuery } from '../../hooks/useEndpoint';
import { useStyles } from '../../hooks/useStyles';
import { SPACING, type Palette } from '../../utils/theme';
import { LeaderboardRow } from './LeaderboardRow';

interface FiltersProps {
  selection: LeaderboardSelection;
  onChange: (selection: LeaderboardSelection) => void;
}

function Filters({ selection, onChange }: FiltersProps) {
  const { t } = useTranslation();
  const { universityId } = useAccount().profile;
  return (
    <View style={useStyles(createStyles).filters}>
      <ChipGroup
        label={t('leaderboard.period')}
        options={LEADERBOARD_PERIODS}
        value={selection.period}
        getLabel={(period) => t(`leaderboard.${period}`)}
        onChange={(period) => onChange({ ...selection, period })}
      />
      {universityId !== null && (
        <ChipGroup
          label={t('matches.people')}
          options={LEADERBOARD_SCOPES}
          value={selection.scope}
          getLabel={(scope) => t(`leaderboard.${scope}`)}
          onChange={(scope) => onChange({ ...selection, scope })}
        />
      )}
    </View>
  );
}

function ListingSwitch({ isListed }: { isListed: boolean }) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const mutation = useEndpointMutation(setListingEndpoint, {
    invalidates: [leaderboardEndpoint],
    onError: showError,
  });
  return (
    <View style={useStyles(createStyles).listingSwitch}>
      <SwitchRow
        label={t('leaderboard.listed')}
        isOn={isListed}
        isDisabled={mutation.isPending}
        onChange={(isOn) => mutation.mutate({ isListed: isOn })}
      />
    </View>
  );
}

function OwnRank({ entry }: { entry: Leaderboard['ownEntry'] }) {
  const { t } = useTranslation();
  return (
    <View testID="own-rank" style={useStyles(createStyles).ownRank}>
      {entry ? (
        <LeaderboardRow entry={entry} />
      ) : (
        <AppText tone="muted" isCentered>
          {t('leaderboard.unranked')}
        </AppText>
      )}
    </View>
  );
}

export function LeaderboardTab({ progress: { isListed } }: { progress: Progress }) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<LeaderboardSelection>({
    period: 'week',
    scope: 'world',
  });
  // Always refetched on opening, so that it agrees with the live XP on the other tabs.
  const query = useEndpointQuery(leaderboardEndpoint, selection, { staleTime: 0 });
  return (
    <>
      <Filters selection={selection} onChange={setSelection} />
      <QueryView query={query}>
        {({ entries, ownEntry }) => (
          <>
            <FlashList
              data={entries}
              renderItem={({ item }) => <LeaderboardRow entry={item} />}
              refreshing={query.isRefetching}
              onRefresh={() => void query.refetch()}
              ListHeaderComponent={<ListingSwitch isListed={isListed} />}
              ListEmptyComponent={
                <EmptyState icon="podium-outline" title={t('common.nothingYet')} />
              }
            />
            {isListed && <OwnRank entry={ownEntry} />}
          </>
        )}
      </QueryView>
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    filters: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
    listingSwitch: { paddingHorizontal: SPACING.md },
    ownRank: { paddingVertical: SPACING.sm, borderTopWidth: 1, borderColor: palette.border },
  });
