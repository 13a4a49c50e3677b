import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import type { ScreenProps } from '../../components/Screen';
import { StackScreen } from '../../components/StackScreen';
import { useAccount } from '../../contexts/AccountContext';
import { hasModeratorClaim } from '../../services/moderatorClaim';

/** Shows its content only with both the claim and the live role, so a withdrawal hides it at once. */
export function ModeratorScreen({ children, footer, ...props }: ScreenProps) {
  const { t } = useTranslation();
  const hasRole = useAccount().user.role === 'moderator';
  const accessQuery = useQuery({
    queryKey: ['moderatorAccess', hasRole],
    queryFn: () => hasRole && hasModeratorClaim(),
    staleTime: 0,
  });
  return (
    <StackScreen {...props} footer={accessQuery.data && footer}>
      <QueryView query={accessQuery}>
        {(hasAccess) =>
          hasAccess ? (
            children
          ) : (
            <EmptyState icon="lock-closed-outline" title={t('errors.forbidden')} />
          )
        }
      </QueryView>
    </StackScreen>
  );
}
