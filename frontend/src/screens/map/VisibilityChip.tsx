import { getMapAudience } from '@carrel/common/rules/mapVisibility';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { Dialog } from '../../components/Dialog';
import { RowGroup } from '../../components/RowGroup';
import { useAccount } from '../../contexts/AccountContext';
import { useNow } from '../../hooks/useNow';
import { MapVisibilityRow } from './MapVisibilityRow';

/** Shows whether others can see the viewer, and opens the switch with its explanation. */
export function VisibilityChip() {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const isMinor = getMapAudience(profile, useNow()) !== 'adult';
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Chip
        icon={profile.mapVisible ? 'eye' : 'eye-off-outline'}
        label={t(profile.mapVisible ? 'map.visible' : 'map.hidden')}
        accessibilityHint={t('map.visibility')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog title={t('policy.privacy')} onClose={() => setIsDialogOpen(false)}>
          <RowGroup>
            <MapVisibilityRow />
          </RowGroup>
          {isMinor && <Banner icon="shield-checkmark-outline" message={t('map.minorAudience')} />}
        </Dialog>
      )}
    </>
  );
}
