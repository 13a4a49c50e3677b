import { requestAreaEndpoint } from '@carrel/common/api/meetups';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { ErrorText } from '../../components/ErrorText';
import { OpenSettingsButton } from '../../components/OpenSettingsButton';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { usePosition } from '../../hooks/usePosition';
import { layout } from '../../utils/layout';
import { CityDialog } from './CityDialog';
import type { SearchOrigin } from './useSearchOrigin';

interface OriginBannerProps {
  connectionId: string;
  origin: SearchOrigin;
}

function PartnerAreaControl({ connectionId, origin }: OriginBannerProps) {
  const { t } = useTranslation();
  const request = useEndpointMutation(requestAreaEndpoint);
  if (origin.areaRequestState === 'declined')
    return <AppText variant="detail">{t('meetup.areaDeclined')}</AppText>;
  if (origin.areaRequestState === 'pending')
    return (
      <AppText variant="detailBold" tone="accent">
        {t('common.waiting')}
      </AppText>
    );
  return (
    <>
      <Chip
        icon="people-outline"
        label={t('meetup.askArea')}
        isDisabled={request.isPending}
        onPress={() => request.mutate({ connectionId })}
      />
      <ErrorText error={request.error} />
    </>
  );
}

/** Says where distances are measured from, and offers the alternatives. */
export function OriginBanner({ connectionId, origin }: OriginBannerProps) {
  const { t } = useTranslation();
  const { permission, isUnavailable, requestPermission, refreshPosition } = usePosition();
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  const { kind, cityName, setCityName } = origin;
  const isDenied = permission === 'denied';

  async function selectOwnPosition() {
    setCityName(null);
    if ((await requestPermission()) === 'granted') refreshPosition();
  }

  return (
    <Banner icon="navigate-outline" message={t(`meetup.origin.${kind}`, { city: cityName })}>
      {kind === 'none' && (isDenied || isUnavailable) && (
        <AppText variant="detail" tone="danger">
          {t('errors.area_unavailable')}
        </AppText>
      )}
      {kind === 'none' && isDenied && <OpenSettingsButton />}
      <View style={[layout.wrap, styles.chips]}>
        {(kind === 'none' || kind === 'city') && (
          <Chip icon="locate-outline" label={t('map.allowLocation')} onPress={selectOwnPosition} />
        )}
        {kind === 'own' && <PartnerAreaControl connectionId={connectionId} origin={origin} />}
        <Chip
          icon="search-outline"
          label={t('meetup.chooseCity')}
          onPress={() => setIsChoosingCity(true)}
        />
      </View>
      {isChoosingCity && (
        <CityDialog onSelect={setCityName} onClose={() => setIsChoosingCity(false)} />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
