import { ApiError } from '@carrel/common/api/endpoint';
import { addMilliseconds, HOUR_MS } from '@carrel/common/duration';
import type { Connection } from '@carrel/common/entities/connection';
import { isMeetupOpen, OPEN_MEETUP_STATES, type Meetup } from '@carrel/common/entities/meetup';
import type { SystemMessageCode } from '@carrel/common/entities/message';
import type { Profile } from '@carrel/common/entities/profile';
import { isAdult } from '@carrel/common/rules/age';
import { findStartTimeError, getCheckInWindow } from '@carrel/common/rules/meetups';
import { VENUES, type Venue } from '@carrel/common/venues';
import type { Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { getCollection, readDocument, readQuery, runTransaction } from './database';
import { createCodes } from './meetupCodes';
import { getEligiblePair } from './meetupEligibility';
import { addSystemMessage } from './messages';

const REMINDER_LEAD_TIME_MS = HOUR_MS;

interface Proposal {
  connectionId: string;
  venueId: string;
  startsAt: Date;
}

export const getMeetups = () => getCollection<Meetup>('meetups');

export const queryOpenMeetups = () => getMeetups().where('state', 'in', OPEN_MEETUP_STATES);

/** Throws the same error whether the meetup is missing or belongs to other people. */
export async function getOwnMeetup(userId: string, meetupId: string, transaction: Transaction) {
  const meetup = await readDocument(getMeetups().doc(meetupId), transaction);
  if (!meetup?.memberIds.includes(userId)) throw new ApiError('not_found');
  return meetup;
}

export function addMeetupMessage(
  transaction: Transaction,
  { id, connectionId }: Meetup,
  senderId: string,
  code: SystemMessageCode,
): void {
  addSystemMessage(transaction, { connectionId, senderId, code, causeId: id });
}

function buildMeetup(
  connection: Connection,
  proposerId: string,
  venue: Venue,
  startsAt: Date,
): Meetup {
  return {
    id: getMeetups().doc().id,
    connectionId: connection.id,
    proposerId,
    memberIds: connection.memberIds,
    venueName: venue.name,
    venueCityName: venue.cityName,
    venueLat: venue.lat,
    venueLng: venue.lng,
    venueTimeZone: venue.timeZone,
    startsAt,
    state: 'proposed',
    checkedInA: false,
    checkedInB: false,
    closesAt: startsAt,
    reminderDueAt: null,
  };
}

/** Returns the id of the new meetup. A connection has at most one open meetup. */
export async function proposeMeetup(context: BackendContext, member: Profile, proposal: Proposal) {
  const { now } = context;
  const { userId } = member;
  const { connectionId, venueId, startsAt } = proposal;
  const venue = VENUES.find(({ id }) => id === venueId);
  if (!venue) throw new ApiError('venue_unknown');
  // This comes first: an age check at an arbitrary `startsAt` would disclose the partner's birth year.
  const errorCode = findStartTimeError(startsAt, venue.timeZone, now);
  if (errorCode) throw new ApiError(errorCode);
  // Age groups change on 1 January, so an age check beyond it would also disclose that year.
  if (!isAdult(member, now) && startsAt.getUTCFullYear() > now.getUTCFullYear())
    throw new ApiError('meetup_next_year');

  const result = await runTransaction(async (transaction) => {
    const { connection } = await getEligiblePair(
      member,
      connectionId,
      [now, startsAt],
      transaction,
    );
    const query = queryOpenMeetups().where('connectionId', '==', connectionId);
    const otherMeetups = await readQuery(query, transaction);
    if (otherMeetups.some((other) => isMeetupOpen(other, now))) throw new ApiError('meetup_exists');

    const meetup = buildMeetup(connection, userId, venue, startsAt);
    transaction.create(getMeetups().doc(meetup.id), meetup);
    addMeetupMessage(transaction, meetup, userId, 'meetupProposed');
    return { connection, meetupId: meetup.id };
  });
  await context.emitEvent('partnerActed', {
    connection: result.connection,
    actorId: userId,
    kind: 'meetupProposed',
  });
  return result.meetupId;
}

export async function acceptMeetup(context: BackendContext, member: Profile, meetupId: string) {
  const { now } = context;
  const { userId } = member;
  const connection = await runTransaction(async (transaction) => {
    const meetup = await getOwnMeetup(userId, meetupId, transaction);
    if (meetup.proposerId === userId) throw new ApiError('forbidden');
    if (!isMeetupOpen(meetup, now)) throw new ApiError('request_closed');
    if (meetup.state !== 'proposed') return null;
    const { connectionId, startsAt } = meetup;
    const pair = await getEligiblePair(member, connectionId, [now, startsAt], transaction);

    transaction.update(getMeetups().doc(meetupId), {
      state: 'accepted',
      closesAt: getCheckInWindow(startsAt).closesAt,
      reminderDueAt: addMilliseconds(startsAt, -REMINDER_LEAD_TIME_MS),
    });
    createCodes(transaction, meetup);
    addMeetupMessage(transaction, meetup, userId, 'meetupAccepted');
    return pair.connection;
  });
  if (!connection) return;
  await context.emitEvent('partnerActed', { connection, actorId: userId, kind: 'meetupAccepted' });
}
