import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';
import { signOutAndClearDevice } from '../../services/auth';
import { createRandomAvatar } from '../../utils/avatarArt';
import { AvatarStep } from './AvatarStep';
import { GoalsStep } from './GoalsStep';
import { onboardingSchema, type OnboardingValues } from './onboardingForm';
import { RoleStep } from './RoleStep';
import { UniversityStep } from './UniversityStep';

const STEPS = [RoleStep, UniversityStep, GoalsStep, AvatarStep];

export function OnboardingFlow() {
  const [stepIndex, setStepIndex] = useState(0);
  const [initialAvatar] = useState(createRandomAvatar);
  const form = useForm<OnboardingValues>({
    resolver: zodResolver(onboardingSchema),
    mode: 'onTouched',
    defaultValues: {
      role: 'student',
      birthYear: '',
      hasHadBirthday: null,
      acceptsRules: false,
      goals: [],
      about: '',
      avatar: initialAvatar,
    },
  });

  useEffect(() => {
    if (stepIndex === 0 || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  const Step = STEPS[stepIndex] ?? RoleStep;
  return (
    <Step
      form={form}
      onBack={() => (stepIndex === 0 ? void signOutAndClearDevice() : setStepIndex(stepIndex - 1))}
      onNext={() => setStepIndex(stepIndex + 1)}
    />
  );
}
