import { ApiError } from '@carrel/common/api/endpoint';
import type { OfficeHours } from '@carrel/common/entities/officeHours';
import type { Profile } from '@carrel/common/entities/profile';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection, readDocument } from './database';

export function getOfficeHoursReference(userId: string) {
  return getCollection<OfficeHours>('officeHours').doc(userId);
}

export function findOfficeHours(userId: string, transaction?: Transaction) {
  return readDocument(getOfficeHoursReference(userId), transaction);
}

/** Existing bookings keep their times. */
export async function setOfficeHours(host: Profile, officeHours: OfficeHours): Promise<void> {
  if (host.role === 'student') throw new ApiError('forbidden');
  await getOfficeHoursReference(host.userId).set(officeHours);
}
