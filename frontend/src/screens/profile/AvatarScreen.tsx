import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { AvatarBuilder } from '../../components/AvatarBuilder';
import { EditorScreen } from '../../components/EditorScreen';
import { useAccount } from '../../contexts/AccountContext';
import { useSaveProfile } from '../../hooks/useSaveProfile';

export function AvatarScreen() {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const [initialAvatar] = useState(profile.avatar);
  const [avatar, setAvatar] = useState(initialAvatar);
  const profileSave = useSaveProfile();
  return (
    <EditorScreen
      title={t('profile.avatar')}
      hasChanges={avatar !== initialAvatar}
      mutation={profileSave}
      onSave={() => profileSave.mutate({ avatar })}
    >
      <AvatarBuilder avatar={avatar} onChange={setAvatar}>
        <AppText variant="title">{profile.pseudonym}</AppText>
      </AvatarBuilder>
    </EditorScreen>
  );
}
