import type { NewReport } from '@carrel/common/api/reports';
import type { Connection } from '@carrel/common/entities/connection';
import type { EvidenceView } from '@carrel/common/entities/moderation';
import type { Profile } from '@carrel/common/entities/profile';
import { readDocuments } from './database';
import { getMessages } from './messages';
import { findOpening } from './openings';

/** A copy, so that editing or purging the original does not change a report. */
export type Evidence = Omit<EvidenceView, 'writtenAt'> & { writtenAt: Date | null };

function copyTargetText(kind: Evidence['kind'], paragraphs: string[]): Evidence[] {
  const text = paragraphs.filter(Boolean).join('\n\n');
  return text === '' ? [] : [{ kind, isByTarget: true, text, writtenAt: null }];
}

async function copyMessages(
  targetId: string,
  connectionId: string,
  messageIds: string[],
): Promise<Evidence[]> {
  const messages = await readDocuments(
    [...new Set(messageIds)].map((messageId) => getMessages(connectionId).doc(messageId)),
  );
  return messages
    .filter(({ kind }) => kind === 'text')
    .sort((first, second) => first.sentAt.getTime() - second.sentAt.getTime())
    .map(({ senderId, body, sentAt }) => ({
      kind: 'message',
      isByTarget: senderId === targetId,
      text: body,
      writtenAt: sentAt,
    }));
}

async function copyOpening(targetId: string, openingId: string): Promise<Evidence[]> {
  const opening = await findOpening(openingId);
  if (opening?.professorId !== targetId) return [];
  return copyTargetText('opening', [opening.title, opening.description, ...opening.questions]);
}

/** `connection` is the one between the reporter and `target`, so no other chat can be quoted. */
export async function collectEvidence(
  target: Profile,
  connection: Connection | undefined,
  { messageIds, openingId }: NewReport,
): Promise<Evidence[]> {
  const [messages, opening] = await Promise.all([
    connection ? copyMessages(target.userId, connection.id, messageIds) : [],
    openingId ? copyOpening(target.userId, openingId) : [],
  ]);
  const requestNote = connection?.userA === target.userId ? connection.requestNote : '';
  return [
    ...opening,
    ...copyTargetText('requestNote', [requestNote]),
    ...messages,
    ...copyTargetText('profile', [target.about, target.interests]),
  ];
}
