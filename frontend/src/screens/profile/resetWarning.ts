import type { Profile } from '@carrel/common/entities/profile';
import type { TFunction } from 'i18next';

export function getResetWarning(t: TFunction, { role, verificationMethod }: Profile): string {
  const mayTalkToMinors = role !== 'student' && verificationMethod === 'document';
  return t(mayTalkToMinors ? 'profile.endsMinorChats' : 'profile.resetsVerification');
}
