import { ApiError } from '@carrel/common/api/endpoint';
import { useMutation } from '@tanstack/react-query';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { ErrorText } from '../../components/ErrorText';
import { FullScreenModal } from '../../components/FullScreenModal';
import { LoadingState } from '../../components/LoadingState';
import { OpenSettingsButton } from '../../components/OpenSettingsButton';
import { Screen } from '../../components/Screen';
import { preparePhotoUpload } from '../../services/photoPicker';
import { layout } from '../../utils/layout';
import { PALETTES, RADII } from '../../utils/theme';

const ID_CARD_ASPECT_RATIO = 1.586;

interface ViewfinderProps {
  onCapture: (photoBase64: string) => void;
  onMountError: () => void;
}

function Viewfinder({ onCapture, onMountError }: ViewfinderProps) {
  const { t } = useTranslation();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const capture = useMutation({
    async mutationFn() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new ApiError('id_camera_unavailable');
      return preparePhotoUpload(picture.uri);
    },
    onSuccess: (photoBase64) => onCapture(photoBase64),
  });
  return (
    <>
      <View style={layout.fill}>
        <CameraView
          ref={cameraRef}
          facing="back"
          onCameraReady={() => setIsReady(true)}
          onMountError={onMountError}
          style={layout.fill}
        />
        <View style={[StyleSheet.absoluteFill, layout.centered]}>
          <View style={styles.cardOutline} />
        </View>
      </View>
      <View style={[layout.padded, layout.tightStack]}>
        <ErrorText error={capture.error} />
        <ActionButton
          icon="camera"
          label={t('verification.takePhoto')}
          isDisabled={!isReady}
          isBusy={capture.isPending}
          onPress={() => capture.mutate()}
        />
      </View>
    </>
  );
}

function CameraContent({ onCapture }: Pick<ViewfinderProps, 'onCapture'>) {
  const { t } = useTranslation();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [hasMountError, setHasMountError] = useState(false);
  const isDenied = permission?.granted === false;

  useEffect(() => {
    if (!isDenied) return undefined;
    // The person may be returning from Settings.
    const subscription = AppState.addEventListener('change', () => void refreshPermission());
    return () => subscription.remove();
  }, [isDenied, refreshPermission]);

  if (!permission) return <LoadingState />;
  if (isDenied || hasMountError) {
    return (
      <EmptyState icon="camera-outline" title={t('errors.id_camera_unavailable')}>
        <OpenSettingsButton />
      </EmptyState>
    );
  }
  return <Viewfinder onCapture={onCapture} onMountError={() => setHasMountError(true)} />;
}

interface IdCameraProps extends Pick<ViewfinderProps, 'onCapture'> {
  onClose: () => void;
}

export function IdCamera({ onCapture, onClose }: IdCameraProps) {
  const { t } = useTranslation();
  return (
    <FullScreenModal label={t('verification.idPhoto')} onClose={onClose}>
      <Screen title={t('verification.idPhoto')} onBack={onClose} isScrollable={false}>
        <CameraContent onCapture={onCapture} />
      </Screen>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  cardOutline: {
    width: '86%',
    aspectRatio: ID_CARD_ASPECT_RATIO,
    borderWidth: 3,
    borderRadius: RADII.lg,
    // The outline lies on the camera image, so it does not follow the theme.
    borderColor: PALETTES.dark.text,
  },
});
