import { createKeyedHash } from '@carrel/backend/utils/keyedHash';
import { DAY_MS } from '@carrel/common/duration';
import { getFirestore } from 'firebase-admin/firestore';
import { backend } from './backend';

/** Also moves the clock to the start of the next UTC day, so that the test cannot span midnight. */
export async function setUsedAllowance(
  userId: string,
  purpose: 'translation' | 'coach',
  count: number,
) {
  const dayIndex = Math.ceil(backend.getTime().getTime() / DAY_MS);
  backend.setTime(new Date(dayIndex * DAY_MS));
  const key = `model:${purpose}:${userId}:${dayIndex}`;
  const counterId = createKeyedHash(backend.dependencies.settings, 'rateLimit', key);
  await getFirestore().collection('rateLimits').doc(counterId).set({ count });
}
