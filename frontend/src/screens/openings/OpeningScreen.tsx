import { hasErrorCode } from '@carrel/common/api/endpoint';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/StackScreen';
import { useSession } from '../../contexts/SessionContext';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useOpening } from './openingQueries';
import { ProfessorOpening } from './ProfessorOpening';
import { StudentOpening } from './StudentOpening';

export function OpeningScreen() {
  const { userId } = useSession();
  const query = useOpening(useRouteParams<'Opening'>().openingId);
  const opening = query.data;
  // `not_found` replaces a cached opening, since it can follow a block or a ban.
  if (!opening || hasErrorCode(query.error, 'not_found')) return <OpeningFallback query={query} />;
  return opening.professor.userId === userId ? (
    <ProfessorOpening opening={opening} />
  ) : (
    <StudentOpening opening={opening} />
  );
}

/** The loading and error states of a screen that needs an opening. */
export function OpeningFallback({ query }: { query: ReturnType<typeof useOpening> }) {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('openings.heading')}>
      {hasErrorCode(query.error, 'not_found') ? (
        <EmptyState icon="flask-outline" title={t('errors.not_found')} />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </StackScreen>
  );
}
