import {
  OPEN_MEETUP_STATES,
  type AreaRequest,
  type Meetup,
  type MeetupCode,
} from '@carrel/common/entities/meetup';
import { where } from 'firebase/firestore';
import { createQuerySource } from './liveSources';

export function getOpenMeetupsSource(userId: string) {
  return createQuerySource<Meetup>({
    key: 'meetups',
    path: 'meetups',
    constraints: [
      where('memberIds', 'array-contains', userId),
      where('state', 'in', OPEN_MEETUP_STATES),
    ],
    isPersisted: true,
  });
}

export function getMeetupCodesSource(userId: string) {
  return createQuerySource<MeetupCode>({
    key: 'meetupCodes',
    path: 'meetupCodes',
    constraints: [where('userId', '==', userId)],
    isPersisted: true,
  });
}

export function getAreaRequestsSource(userId: string) {
  return createQuerySource<AreaRequest>({
    key: 'areaRequests',
    path: 'areaRequests',
    constraints: [where('memberIds', 'array-contains', userId)],
  });
}
