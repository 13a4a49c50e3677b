import {
  addressStatusEndpoint,
  checkEligibilityEndpoint,
  confirmAdulthoodEndpoint,
  exportDataEndpoint,
  passwordResetEndpoint,
  publicSettingsEndpoint,
  requestDeletionEndpoint,
  sendAddressConfirmationEndpoint,
  suggestPseudonymsEndpoint,
} from '@carrel/common/api/accounts';
import {
  personCardEndpoint,
  setMentoringEndpoint,
  setPhotoEndpoint,
  setUniversityEndpoint,
} from '@carrel/common/api/profiles';
import { searchUniversitiesEndpoint } from '@carrel/common/api/universities';
import { drawPortrait } from '../../../dev/seed/portrait';
import { createRandom } from '../../../dev/seed/random';
import { createMember, getBirthYear } from '../members';
import type { Participants } from './participants';

export async function exerciseAccounts({ student, professor }: Participants) {
  await student.call(publicSettingsEndpoint, {});
  await student.call(suggestPseudonymsEndpoint, {});
  await student.call(searchUniversitiesEndpoint, { query: 'sao paulo' });
  await student.call(passwordResetEndpoint, { email: student.email, language: 'en' });
  await student.call(addressStatusEndpoint, {});
  await student.call(sendAddressConfirmationEndpoint, {});
  await student.call(setPhotoEndpoint, { photoBase64: await drawPortrait(createRandom(1)) });
  await professor.call(setMentoringEndpoint, {
    expertise: ['statistics'],
    interests: '',
    capacity: 20,
    isPaused: false,
  });
  await professor.call(personCardEndpoint, { userId: student.userId });
  await professor.call(exportDataEndpoint, {});

  const birth = { role: 'student', birthYear: getBirthYear(18), hasHadBirthday: false } as const;
  const otherMember = await createMember(birth);
  await otherMember.call(checkEligibilityEndpoint, birth);
  await otherMember.call(confirmAdulthoodEndpoint, {});
  await otherMember.call(setUniversityEndpoint, { universityId: 'usp.br' });

  const deletingMember = await createMember();
  await deletingMember.call(requestDeletionEndpoint, { isConfirmed: true });
}
