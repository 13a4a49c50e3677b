import { hasErrorCode } from '@carrel/common/api/endpoint';
import type { Connection } from '@carrel/common/entities/connection';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ErrorText } from '../../components/ErrorText';
import { OpenSettingsButton } from '../../components/OpenSettingsButton';

export function AnonymityBanner({ connection }: { connection: Connection }) {
  const { t } = useTranslation();
  if (connection.revealedAt) return null;
  return <Banner icon="eye-off-outline" message={t('call.anonymity')} />;
}

export function CameraDeniedBanner() {
  const { t } = useTranslation();
  return (
    <Banner icon="videocam-off-outline" message={t('call.cameraDenied')}>
      <OpenSettingsButton />
    </Banner>
  );
}

export function JoinError({ error }: { error: unknown }) {
  return (
    <>
      <ErrorText error={error} />
      {hasErrorCode(error, 'microphone_denied') && <OpenSettingsButton />}
    </>
  );
}
