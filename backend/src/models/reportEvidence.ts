import type { NewReport } from '@carrel/common/api/reports';
import type { Connection } from '@carrel/common/entities/connection';
import type { EvidenceView } from '@carrel/common/entities/moderation';
import type { Profile } from '@carrel/common/entities/profile';
import { findApplication } from './applications';
import { readDocuments } from './database';
import { getMessages } from './messages';
import { findOpening } from './openings';

/** A copy, so that editing or purging the original does not change a report. */
export type Evidence = Omit<EvidenceView, 'writtenAt'> & { writtenAt: Date | null };

interface ReportParties {
  reporter: Profile;
  target: Profile;
  /** The connection between the two, so that no other chat can be quoted. */
  connection: Connection | undefined;
}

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

/** The opening if the target posted it, or the target's application if the reporter did. */
async function copyOpeningText(
  { reporter, target }: ReportParties,
  openingId: string,
): Promise<Evidence[]> {
  const opening = await findOpening(openingId);
  if (opening?.professorId === target.userId)
    return copyTargetText('opening', [opening.title, opening.description, ...opening.questions]);
  if (opening?.professorId !== reporter.userId) return [];
  const application = await findApplication({ openingId, studentId: target.userId });
  if (!application) return [];
  return opening.questions.flatMap((question, index): Evidence[] => [
    { kind: 'opening', isByTarget: false, text: question, writtenAt: null },
    { kind: 'opening', isByTarget: true, text: application.answers[index] ?? '', writtenAt: null },
  ]);
}

export async function collectEvidence(
  parties: ReportParties,
  { messageIds, openingId }: NewReport,
): Promise<Evidence[]> {
  const { target, connection } = parties;
  const [messages, opening] = await Promise.all([
    connection ? copyMessages(target.userId, connection.id, messageIds) : [],
    openingId ? copyOpeningText(parties, openingId) : [],
  ]);
  const requestNote = connection?.userA === target.userId ? connection.requestNote : '';
  return [
    ...opening,
    ...copyTargetText('requestNote', [requestNote]),
    ...messages,
    ...copyTargetText('profile', [target.about, target.interests]),
  ];
}
