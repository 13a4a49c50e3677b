import { submitIdPhotoEndpoint, verificationStatusEndpoint } from '@carrel/common/api/verification';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorText } from '../../components/ErrorText';
import { MenuRow } from '../../components/MenuRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useAccount } from '../../contexts/AccountContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { pickPhoto } from '../../services/photoPicker';
import { IdCamera } from './IdCamera';
import { IdPhoto } from './IdPhoto';

function PhotoSources({ onSelect }: { onSelect: (photoBase64: string | null) => void }) {
  const { t } = useTranslation();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const selection = useMutation({
    mutationFn: pickPhoto,
    onSuccess: (photoBase64) => onSelect(photoBase64),
  });
  return (
    <>
      <ButtonRow>
        <ActionButton
          variant="outlined"
          icon="camera-outline"
          label={t('verification.takePhoto')}
          onPress={() => setIsCameraOpen(true)}
        />
        <ActionButton
          variant="outlined"
          icon="image-outline"
          label={t('profile.choosePhoto')}
          onPress={() => selection.mutate()}
        />
      </ButtonRow>
      <ErrorText error={selection.error} />
      {isCameraOpen && <IdCamera onCapture={onSelect} onClose={() => setIsCameraOpen(false)} />}
    </>
  );
}

function PhotoPreview({ photoBase64, onDiscard }: { photoBase64: string; onDiscard: () => void }) {
  const { t } = useTranslation();
  const upload = useEndpointMutation(submitIdPhotoEndpoint, {
    invalidates: [verificationStatusEndpoint],
    onSuccess: onDiscard,
  });
  return (
    <>
      <IdPhoto photoUrl={`data:image/jpeg;base64,${photoBase64}`} />
      <ErrorText error={upload.error} />
      <ButtonRow>
        <ActionButton variant="quiet" label={t('common.discard')} onPress={onDiscard} />
        <ActionButton
          label={t('verification.submit')}
          isBusy={upload.isPending}
          onPress={() => upload.mutate({ photoBase64 })}
        />
      </ButtonRow>
    </>
  );
}

function PhotoUpload() {
  const [photoBase64, setPhotoBase64] = useState<string | null>(null);
  if (photoBase64 === null) return <PhotoSources onSelect={setPhotoBase64} />;
  return <PhotoPreview photoBase64={photoBase64} onDiscard={() => setPhotoBase64(null)} />;
}

export function IdPhotoSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { realName } = useAccount().identity;
  return (
    <Section caption={t('verification.idPhoto')}>
      <AppText>{t('verification.idHint')}</AppText>
      <RowGroup>
        <MenuRow
          icon="lock-closed-outline"
          label={t('profile.realName')}
          detail={realName || t('errors.real_name_required')}
          onPress={() => navigation.navigate('Identity')}
        />
      </RowGroup>
      {realName !== '' && <PhotoUpload />}
    </Section>
  );
}
