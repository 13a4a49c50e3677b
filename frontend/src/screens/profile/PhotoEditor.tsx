import { setPhotoEndpoint } from '@carrel/common/api/profiles';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorText } from '../../components/ErrorText';
import { PersonaAvatar } from '../../components/PersonaAvatar';
import { useAccount } from '../../contexts/AccountContext';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { pickPhoto } from '../../services/photoPicker';
import { layout } from '../../utils/layout';

export function PhotoEditor() {
  const { t } = useTranslation();
  const { profile, identity } = useAccount();
  const upload = useEndpointMutation(setPhotoEndpoint);
  const selection = useMutation({
    mutationFn: pickPhoto,
    onSuccess: (photoBase64) => photoBase64 && upload.mutate({ photoBase64 }),
  });
  return (
    <>
      <View style={layout.centered}>
        <PersonaAvatar avatar={profile.avatar} photoUrl={identity.photoUrl} size={120} />
      </View>
      <ButtonRow>
        <ActionButton
          variant="quiet"
          icon="image-outline"
          label={t('profile.choosePhoto')}
          isBusy={upload.isPending}
          onPress={() => selection.mutate()}
        />
        {identity.photoUrl !== null && (
          <ActionButton
            variant="quiet"
            label={t('common.delete')}
            onPress={() => upload.mutate({ photoBase64: null })}
          />
        )}
      </ButtonRow>
      <ErrorText error={selection.error ?? upload.error} />
    </>
  );
}
