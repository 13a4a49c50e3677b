import { listUniversityMembersEndpoint } from '@carrel/common/api/map';
import { placeOnMap, requestPins } from '../map';
import type { Participants } from './participants';

const CAMPUS_POSITION = { lat: 42.36, lng: -71.092 };

export async function exerciseMap({ student, professor }: Participants) {
  for (const member of [student, professor]) await placeOnMap(member, CAMPUS_POSITION);
  for (const member of [student, professor]) {
    await requestPins(member, CAMPUS_POSITION);
    await member.call(listUniversityMembersEndpoint, { role: 'everyone' });
  }
}
