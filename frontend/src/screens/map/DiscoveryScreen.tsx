import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { TabScreen } from '../../components/TabScreen';
import { useIsInView } from '../../hooks/useIsInView';
import { usePosition } from '../../hooks/usePosition';
import { LocationPermissionButton } from './LocationPermissionButton';
import { NearbyPeople } from './NearbyPeople';
import { UniversityList } from './UniversityList';

export function DiscoveryScreen() {
  const { t } = useTranslation();
  const { permission, position, isUnavailable, refreshPosition } = usePosition({
    isEnabled: useIsInView(),
  });

  function renderContent() {
    if (position) return <NearbyPeople position={position} />;
    if (!permission || (permission === 'granted' && !isUnavailable)) return <LoadingState />;
    return (
      <UniversityList>
        <EmptyState
          icon="location-outline"
          title={t('map.permissionTitle')}
          message={t(isUnavailable ? 'map.positionUnavailable' : 'map.permissionExplanation')}
        >
          {isUnavailable ? (
            <ActionButton variant="outlined" label={t('common.retry')} onPress={refreshPosition} />
          ) : (
            <LocationPermissionButton />
          )}
        </EmptyState>
      </UniversityList>
    );
  }

  return (
    <TabScreen title={t('tabs.Map')} isScrollable={false}>
      {renderContent()}
    </TabScreen>
  );
}
