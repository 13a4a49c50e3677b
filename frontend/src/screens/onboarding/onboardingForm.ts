import { aboutSchema } from '@carrel/common/api/accounts';
import { avatarSchema } from '@carrel/common/entities/avatar';
import { memberRoleSchema } from '@carrel/common/entities/user';
import { goalListSchema } from '@carrel/common/goals';
import { isPlausibleBirthYear, type BirthDetails } from '@carrel/common/rules/age';
import { normalizeDigits } from '@carrel/common/text';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { UniversityChoice } from '../../components/UniversityPicker';

export function parseBirthYear(text: string): number {
  return Number(normalizeDigits(text));
}

export const onboardingSchema = z.object({
  role: memberRoleSchema,
  birthYear: z
    .string()
    .refine((text) => isPlausibleBirthYear(parseBirthYear(text), new Date()), 'birthYear'),
  hasHadBirthday: z.boolean().nullable(),
  acceptsRules: z.boolean(),
  university: z.custom<UniversityChoice>().optional(),
  goals: goalListSchema,
  about: aboutSchema,
  avatar: avatarSchema,
});

export type OnboardingValues = z.infer<typeof onboardingSchema>;

export function getBirthDetails(values: OnboardingValues): BirthDetails {
  return {
    birthYear: parseBirthYear(values.birthYear),
    hasHadBirthday: values.hasHadBirthday === true,
  };
}

export interface StepProps {
  form: UseFormReturn<OnboardingValues>;
  onBack: () => void;
  onNext: () => void;
}
