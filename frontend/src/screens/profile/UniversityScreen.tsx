import { listMatchesEndpoint } from '@carrel/common/api/matches';
import { setUniversityEndpoint } from '@carrel/common/api/profiles';
import { isSchoolAge } from '@carrel/common/rules/age';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { EditorScreen } from '../../components/EditorScreen';
import { UniversityPicker, type UniversityChoice } from '../../components/UniversityPicker';
import { useAccount } from '../../contexts/AccountContext';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { useNow } from '../../hooks/useNow';
import { getResetWarning } from './resetWarning';

export function UniversityScreen() {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const now = useNow();
  const [choice, setChoice] = useState<UniversityChoice>(
    profile.universityId ? { id: profile.universityId, name: profile.universityName ?? '' } : null,
  );
  const update = useEndpointMutation(setUniversityEndpoint, { invalidates: [listMatchesEndpoint] });
  const universityId = choice?.id ?? null;
  return (
    <EditorScreen
      title={t('profile.university')}
      hasChanges={universityId !== profile.universityId}
      mutation={update}
      onSave={() => update.mutate({ universityId })}
    >
      {profile.verification !== 'none' && (
        <Banner icon="shield-outline" message={getResetWarning(t, profile)} />
      )}
      <UniversityPicker
        role={profile.role}
        isSchoolAge={isSchoolAge(profile, now)}
        choice={choice}
        onChange={setChoice}
      />
    </EditorScreen>
  );
}
