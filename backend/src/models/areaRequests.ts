import { ApiError } from '@carrel/common/api/endpoint';
import { addMilliseconds, DAY_MS } from '@carrel/common/duration';
import type { AreaRequest } from '@carrel/common/entities/meetup';
import type { Profile } from '@carrel/common/entities/profile';
import { snapToArea, type Position } from '@carrel/common/rules/grid';
import type { BackendContext } from '../context';
import { getCollection, readDocument, runTransaction } from './database';
import { getEligiblePair } from './meetupEligibility';
import { addSystemMessage } from './messages';
import { findVisibleArea } from './pings';

const AREA_REQUEST_LIFETIME_MS = DAY_MS;

export const getAreaRequests = () => getCollection<AreaRequest>('areaRequests');

function getRequestReference(connectionId: string, recipientId: string) {
  return getAreaRequests().doc(`${connectionId}_${recipientId}`);
}

export async function findPartnerArea(member: Profile, connectionId: string, now: Date) {
  const { partner } = await getEligiblePair(member, connectionId, [now]);
  return findVisibleArea(partner, now);
}

/** Does nothing until an earlier request has expired, so a refusal cannot be followed by another. */
export async function requestArea(context: BackendContext, member: Profile, connectionId: string) {
  const { now } = context;
  const { userId } = member;
  const connection = await runTransaction(async (transaction) => {
    const pair = await getEligiblePair(member, connectionId, [now], transaction);
    const reference = getRequestReference(connectionId, pair.partner.userId);
    const earlierRequest = await readDocument(reference, transaction);
    if (earlierRequest && earlierRequest.expiresAt > now) return null;
    transaction.set(reference, {
      connectionId,
      memberIds: pair.connection.memberIds,
      recipientId: pair.partner.userId,
      state: 'pending',
      area: null,
      expiresAt: addMilliseconds(now, AREA_REQUEST_LIFETIME_MS),
    });
    addSystemMessage(transaction, {
      connectionId,
      senderId: userId,
      code: 'areaRequested',
      causeId: `${userId}_${now.getTime()}`,
    });
    return pair.connection;
  });
  if (!connection) return;
  await context.emitEvent('partnerActed', { connection, actorId: userId, kind: 'areaRequested' });
}

/** Stores only the 5 km area of `position`. A null `position` declines. */
export function answerAreaRequest(
  member: Profile,
  { connectionId, position }: { connectionId: string; position: Position | null },
  now: Date,
): Promise<void> {
  return runTransaction(async (transaction) => {
    const reference = getRequestReference(connectionId, member.userId);
    const request = await readDocument(reference, transaction);
    if (request?.recipientId !== member.userId) throw new ApiError('not_found');
    if (request.state !== 'pending' || request.expiresAt <= now)
      throw new ApiError('request_closed');
    if (position) await getEligiblePair(member, connectionId, [now], transaction);
    transaction.update(reference, {
      state: position ? 'shared' : 'declined',
      area: position && snapToArea(position),
      expiresAt: addMilliseconds(now, AREA_REQUEST_LIFETIME_MS),
    });
  });
}
