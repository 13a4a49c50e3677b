import { createAccountEndpoint, suggestPseudonymsEndpoint } from '@carrel/common/api/accounts';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { AvatarBuilder } from '../../components/AvatarBuilder';
import { ErrorText } from '../../components/ErrorText';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { useLanguage } from '../../contexts/LanguageContext';
import { useEndpointMutation, useEndpointQuery } from '../../hooks/useEndpoint';
import { useLiveRegion } from '../../hooks/useLiveRegion';
import { layout } from '../../utils/layout';
import { getBirthDetails, type StepProps } from './onboardingForm';
import { StepScreen } from './StepScreen';

export function AvatarStep({ form, onBack }: StepProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { field } = useController({ control: form.control, name: 'avatar' });
  const suggestions = useEndpointQuery(suggestPseudonymsEndpoint, {}, { staleTime: Infinity });
  const [suggestionIndex, setSuggestionIndex] = useState(0);
  const creation = useEndpointMutation(createAccountEndpoint);
  const pseudonyms = suggestions.data?.pseudonyms ?? [];
  const pseudonym = pseudonyms[suggestionIndex % pseudonyms.length];
  const liveRegionProps = useLiveRegion(pseudonym);

  const finishOnboarding = form.handleSubmit((values) => {
    if (!pseudonym) return;
    const { role, goals, about, avatar, university } = values;
    creation.mutate({
      ...getBirthDetails(values),
      role,
      goals,
      about,
      avatar,
      pseudonym,
      language,
      universityId: university?.id ?? null,
      acceptsRules: true,
    });
  });

  return (
    <StepScreen
      stepNumber={4}
      title={t('profile.avatar')}
      onBack={onBack}
      footer={
        <>
          <ErrorText error={creation.error} />
          <ActionButton
            label={t('onboarding.finish')}
            isDisabled={!pseudonym}
            isBusy={creation.isPending || creation.isSuccess}
            onPress={finishOnboarding}
          />
        </>
      }
    >
      <AvatarBuilder avatar={field.value} onChange={field.onChange}>
        <QueryView query={suggestions}>
          {() => (
            <View style={layout.row}>
              <AppText testID="pseudonym" variant="title" {...liveRegionProps}>
                {pseudonym}
              </AppText>
              <IconButton
                icon="shuffle"
                tone="accent"
                label={t('onboarding.newPseudonym')}
                onPress={() => setSuggestionIndex(suggestionIndex + 1)}
              />
            </View>
          )}
        </QueryView>
      </AvatarBuilder>
    </StepScreen>
  );
}
