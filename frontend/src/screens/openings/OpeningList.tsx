import type { OpeningView } from '@carrel/common/api/openings';
import type { ReactElement } from 'react';
import { AppPressable } from '../../components/AppPressable';
import { Card } from '../../components/Card';
import { useSession } from '../../contexts/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinDetails } from '../../utils/formatters';
import { usePagedItems, type PagedEndpoint } from './openingQueries';
import { OpeningSummary, ProfessorRow, useOpeningStatus } from './OpeningSummary';
import { PagedCardList } from '../../components/PagedCardList';

function OpeningCard({ opening }: { opening: OpeningView }) {
  const navigation = useAppNavigation();
  const { userId } = useSession();
  const { availability, tagProps } = useOpeningStatus(opening);
  return (
    <AppPressable
      testID="opening-card"
      label={joinDetails([opening.title, tagProps?.label, availability])}
      onPress={() => navigation.navigate('Opening', { openingId: opening.id })}
    >
      <Card>
        <OpeningSummary isPreview opening={opening} />
        {opening.professor.userId !== userId && <ProfessorRow professor={opening.professor} />}
      </Card>
    </AppPressable>
  );
}

interface OpeningListProps {
  endpoint: PagedEndpoint<OpeningView>;
  header?: ReactElement;
  emptyState: ReactElement;
}

export function OpeningList({ endpoint, ...props }: OpeningListProps) {
  const query = usePagedItems(endpoint);
  return (
    <PagedCardList
      {...props}
      query={query}
      getKey={({ id }) => id}
      renderCard={(opening) => <OpeningCard opening={opening} />}
    />
  );
}
