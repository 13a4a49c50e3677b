import { openIdReviewEndpoint, type IdReview } from '@carrel/common/api/moderation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { QueryView } from '../../components/QueryView';
import { Tag } from '../../components/Tag';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useEndpointQuery } from '../../hooks/useEndpoint';
import { joinDetails } from '../../utils/formatters';
import { layout } from '../../utils/layout';
import { IdPhoto } from '../verification/IdPhoto';
import { DecisionHistory } from './DecisionHistory';
import { IdActions } from './IdActions';
import { ModeratorScreen } from './ModeratorScreen';
import { getPartyDetails } from './partyLabels';

// Every fetch is logged as a look at the ID: fetch once per visit, and cache nothing after it.
const SINGLE_VISIT_OPTIONS = { staleTime: Infinity, gcTime: 0 };

function ClaimedDetails({ details }: Pick<IdReview, 'details'>) {
  const { t } = useTranslation();
  const birthYear = joinDetails([t('onboarding.birthYear'), String(details.birthYear)]);
  const affiliation =
    details.universityName ??
    t(details.role === 'student' ? 'profile.stillAtSchool' : 'profile.notAffiliated');
  return (
    <Banner icon="search-outline" message={t('moderation.reviewHint')}>
      <AppText variant="title" isUserText>
        {details.realName}
      </AppText>
      <View style={layout.wrap}>
        {[...getPartyDetails(t, details), birthYear, affiliation].map((label) => (
          <Tag key={label} label={label} />
        ))}
      </View>
    </Banner>
  );
}

export function IdCaseScreen() {
  const { t } = useTranslation();
  const { userId } = useRouteParams<'IdCase'>();
  const query = useEndpointQuery(openIdReviewEndpoint, { userId }, SINGLE_VISIT_OPTIONS);
  return (
    <ModeratorScreen
      title={t('moderation.screens.VerificationReview')}
      footer={
        query.data && <IdActions userId={userId} review={query.data} onOutdated={query.refetch} />
      }
    >
      <QueryView query={query}>
        {({ photoUrl, details, history }) => (
          <>
            <IdPhoto photoUrl={photoUrl} />
            <ClaimedDetails details={details} />
            <DecisionHistory entries={history} />
          </>
        )}
      </QueryView>
    </ModeratorScreen>
  );
}
