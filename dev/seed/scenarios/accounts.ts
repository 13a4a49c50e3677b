import { updateProfile } from '@carrel/backend/models/profiles';
import { createAccountEndpoint } from '@carrel/common/api/accounts';
import {
  setMentoringEndpoint,
  setPhotoEndpoint,
  setRealNameEndpoint,
} from '@carrel/common/api/profiles';
import { getAuth } from 'firebase-admin/auth';
import { SEED_PASSWORD } from '../people';
import type { PersonClient } from '../personClient';
import { drawPortrait } from '../portrait';
import { createRandom, type Random } from '../random';
import type { Scenario } from '../scenario';

async function createPerson(
  { userId, email, account, realName, isVerified, call }: PersonClient,
  random: Random,
) {
  await getAuth().createUser({ uid: userId, email, emailVerified: true, password: SEED_PASSWORD });
  await call(createAccountEndpoint, account);
  await call(setRealNameEndpoint, { realName });
  await call(setPhotoEndpoint, { photoBase64: await drawPortrait(random) });
  if (account.role !== 'student') {
    await call(setMentoringEndpoint, {
      expertise: account.goals.slice(0, 3),
      interests: '',
      capacity: 10,
      isPaused: false,
    });
  }
  if (isVerified)
    await updateProfile(userId, { verification: 'verified', verificationMethod: 'document' });
}

export const accountsScenario: Scenario = {
  async seed({ people }) {
    const random = createRandom(1);
    for (const person of people) await createPerson(person, random);
  },
};
