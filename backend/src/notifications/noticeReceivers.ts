import { getPartnerId, type Connection } from '@carrel/common/entities/connection';
import type { NoticeKind } from '@carrel/common/entities/notice';
import type { BackendContext } from '../context';
import { deleteQueryResults } from '../models/database';
import { getNotices } from '../models/notices';
import { deliverNotice, getNoticeId } from './deliverNotice';
import type { EventReceivers } from './events';

interface PartnerNotice {
  connection: Connection;
  actorId: string;
  kind: NoticeKind;
  createdAt?: Date;
}

async function notifyPartner(context: BackendContext, { connection, ...notice }: PartnerNotice) {
  if (connection.state !== 'pending' && connection.state !== 'active') return;
  await deliverNotice(context, {
    ...notice,
    userId: getPartnerId(connection, notice.actorId),
    causeId: connection.id,
    connectionId: connection.id,
    pseudonym: connection.personas[notice.actorId]?.pseudonym,
  });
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
