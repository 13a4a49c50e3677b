import {
  getPartnerId,
  isConnectionOpen,
  type Connection,
} from '@carrel/common/entities/connection';
import type { NoticeKind } from '@carrel/common/entities/notice';
import type { BackendContext } from '../context';
import { findConnection } from '../models/connections';
import { deleteQueryResults } from '../models/database';
import { getNotices } from '../models/notices';
import { logError } from '../utils/logError';
import { deliverNotice, getNoticeId } from './deliverNotice';
import type { EventReceivers } from './events';

interface PartnerNotice {
  connection: Connection;
  actorId: string;
  kind: NoticeKind;
  createdAt?: Date;
}

async function deliverPartnerNotice(
  context: BackendContext,
  { connection, ...notice }: PartnerNotice,
) {
  if (!isConnectionOpen(connection)) return;
  const draft = {
    ...notice,
    userId: getPartnerId(connection, notice.actorId),
    causeId: connection.id,
    connectionId: connection.id,
    pseudonym: connection.personas[notice.actorId]?.pseudonym,
  };
  await deliverNotice(context, draft);
  // A simultaneous closure can delete the pair's notices before this one is stored.
  if (!isConnectionOpen(await findConnection(connection.id)))
    await getNotices().doc(getNoticeId(draft)).delete();
}

/** Never rejects and is not retried, because the chat or the request list shows the same news. */
function notifyPartner(context: BackendContext, notice: PartnerNotice): Promise<void> {
  return deliverPartnerNotice(context, notice).catch((error: unknown) =>
    logError('notifyPartner', error),
  );
}

export const noticeReceivers: EventReceivers = {
  partnerActed: notifyPartner,
  caseUpdated: deliverNotice,
  connectionRequested: (context, { connection }) =>
    notifyPartner(context, { connection, actorId: connection.userA, kind: 'connectionRequested' }),
  connectionAccepted: (context, { connection }) =>
    notifyPartner(context, { connection, actorId: connection.userB, kind: 'connectionAccepted' }),
  revealRequested: (context, event) =>
    notifyPartner(context, { ...event, kind: 'revealRequested' }),
  revealed: (context, event) => notifyPartner(context, { ...event, kind: 'revealed' }),

  async messageCounted(context, { connection, message, isOverRateLimit }) {
    if (isOverRateLimit) return;
    const actorId = message.senderId;
    // A late trigger must not move the notice back in time, where it would count as read.
    const { lastMessage } = connection;
    const createdAt = (
      lastMessage?.kind === 'text' && lastMessage.senderId === actorId ? lastMessage : message
    ).sentAt;
    await notifyPartner(context, { connection, actorId, kind: 'messageReceived', createdAt });
  },

  async revealWithdrawn(_context, { connection, actorId }) {
    const userId = getPartnerId(connection, actorId);
    await getNotices()
      .doc(getNoticeId({ userId, kind: 'revealRequested', causeId: connection.id }))
      .delete();
  },

  connectionClosed: (_context, { connection }) =>
    deleteQueryResults(getNotices().where('connectionId', '==', connection.id)),
};
