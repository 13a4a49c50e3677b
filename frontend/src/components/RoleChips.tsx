import { MATCH_FILTERS, type MatchFilter } from '@carrel/common/api/matches';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from './ChipGroup';

export function RoleChips(props: { value: MatchFilter; onChange: (role: MatchFilter) => void }) {
  const { t } = useTranslation();
  return (
    <ChipGroup
      {...props}
      isScrollable
      label={t('roles.filter')}
      options={MATCH_FILTERS}
      getLabel={(option) => t(`roleFilters.${option}`)}
    />
  );
}
