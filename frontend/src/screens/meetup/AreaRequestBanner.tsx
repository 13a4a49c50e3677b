import { ApiError, hasErrorCode } from '@carrel/common/api/endpoint';
import { answerAreaRequestEndpoint } from '@carrel/common/api/meetups';
import { snapToArea, type Position } from '@carrel/common/rules/grid';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorText } from '../../components/ErrorText';
import { OpenSettingsButton } from '../../components/OpenSettingsButton';
import { useSession } from '../../contexts/SessionContext';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { callEndpoint } from '../../services/apiClient';
import { getCurrentPosition, requestLocationPermission } from '../../services/location';
import { useAreaRequest } from './useAreaRequest';

/** Snaps on the device, so the exact position never leaves it. */
async function getCurrentArea(): Promise<Position> {
  const isGranted = (await requestLocationPermission()) === 'granted';
  const position = isGranted ? await getCurrentPosition().catch(() => null) : null;
  if (!position) throw new ApiError('area_unavailable');
  return snapToArea(position);
}

export function AreaRequestBanner({ connectionId }: { connectionId: string }) {
  const { t } = useTranslation();
  const request = useAreaRequest(connectionId, useSession().userId);
  const decline = useEndpointMutation(answerAreaRequestEndpoint);
  const share = useMutation({
    mutationFn: async () =>
      callEndpoint(answerAreaRequestEndpoint, { connectionId, position: await getCurrentArea() }),
  });
  if (request?.state !== 'pending') return null;

  return (
    <Banner isInset icon="location-outline" message={t('meetup.areaQuestion')}>
      <ErrorText error={decline.error ?? share.error} />
      {hasErrorCode(share.error, 'area_unavailable') && <OpenSettingsButton />}
      <ButtonRow>
        <ActionButton
          variant="outlined"
          label={t('common.decline')}
          isBusy={decline.isPending}
          onPress={() => decline.mutate({ connectionId, position: null })}
        />
        <ActionButton
          label={t('meetup.shareArea')}
          isBusy={share.isPending}
          onPress={() => share.mutate()}
        />
      </ButtonRow>
    </Banner>
  );
}
