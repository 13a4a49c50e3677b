import { ApiError } from '@carrel/common/api/endpoint';
import { getPartnerId, getRevealFlagName } from '@carrel/common/entities/connection';
import type { Identity } from '@carrel/common/entities/identity';
import { REVEAL_MESSAGE_COUNT } from '@carrel/common/limits';
import type { BackendContext } from '../context';
import { runTransactionWithEvents } from '../notifications/pendingEvents';
import { getActiveConnection, getConnections, getOwnConnection } from './connections';
import { runTransaction } from './database';
import { getIdentity } from './identities';
import { addSystemMessage, getMessages } from './messages';

/** Counts the messages themselves, because `messageCount` is maintained by a trigger that can lag. */
async function hasEnoughMessages(connectionId: string): Promise<boolean> {
  const query = getMessages(connectionId).where('kind', '==', 'text').limit(REVEAL_MESSAGE_COUNT);
  const snapshot = await query.count().get();
  return snapshot.data().count >= REVEAL_MESSAGE_COUNT;
}

export async function requestReveal(context: BackendContext, userId: string, connectionId: string) {
  await getActiveConnection(userId, connectionId);
  const [isUnlocked, identity] = await Promise.all([
    hasEnoughMessages(connectionId),
    getIdentity(userId),
  ]);
  if (!isUnlocked) throw new ApiError('reveal_locked');
  if (!identity.realName) throw new ApiError('real_name_required');

  // The only writer of `revealedAt`.
  await runTransactionWithEvents(context, async (transaction, recordEvent) => {
    const before = await getActiveConnection(userId, connectionId, transaction);
    const ownFlagName = getRevealFlagName(before, userId);
    if (before.revealedAt || before[ownFlagName]) return;
    const hasPartnerAgreed = before[getRevealFlagName(before, getPartnerId(before, userId))];
    const changes = { [ownFlagName]: true, revealedAt: hasPartnerAgreed ? context.now : null };
    transaction.update(getConnections().doc(connectionId), changes);
    if (hasPartnerAgreed) {
      addSystemMessage(transaction, {
        connectionId,
        senderId: userId,
        code: 'revealed',
        causeId: connectionId,
      });
    }
    recordEvent(hasPartnerAgreed ? 'revealed' : 'revealRequested', {
      connection: { ...before, ...changes },
      actorId: userId,
    });
  });
}

export async function withdrawReveal(
  context: BackendContext,
  userId: string,
  connectionId: string,
) {
  const connection = await runTransaction(async (transaction) => {
    const before = await getOwnConnection(userId, connectionId, transaction);
    if (before.revealedAt) throw new ApiError('already_revealed');
    const changes = { [getRevealFlagName(before, userId)]: false };
    transaction.update(getConnections().doc(connectionId), changes);
    return { ...before, ...changes };
  });
  await context.emitEvent('revealWithdrawn', { connection, actorId: userId });
}

/** A block, a ban, a deletion and leaving all close the connection, which ends these look-ups. */
export async function findPartnerIdentity(
  userId: string,
  connectionId: string,
): Promise<Identity | null> {
  const connection = await getOwnConnection(userId, connectionId);
  if (!connection.revealedAt || connection.state !== 'active') return null;
  return getIdentity(getPartnerId(connection, userId));
}
