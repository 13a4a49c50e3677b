import type { XpReason } from '@carrel/common/entities/progress';
import { REVEAL_MESSAGE_COUNT } from '@carrel/common/limits';
import type { BackendContext } from '../context';
import { awardXp, type Award } from '../models/xpEvents';
import { awardMessageXpJob, awardXpJob, isMessageAwardGranted } from '../tasks/awardXp';
import { enqueueJob } from '../tasks/jobs';
import { logError } from '../utils/logError';
import type { EventReceivers } from './events';

function buildAwards(userIds: string[], reason: XpReason, causeId: string): Award[] {
  return userIds.map((userId) => ({ userId, reason, causeId }));
}

/** Awards directly if the queue is down. If that fails too, the event is redelivered. */
async function enqueueAwards(context: BackendContext, awards: Award[]): Promise<void> {
  await Promise.all(
    awards.map((award) =>
      enqueueJob(context, awardXpJob, award).catch((error: unknown) => {
        logError('enqueueAward', error);
        return awardXp(context, award);
      }),
    ),
  );
}

export const xpReceivers: EventReceivers = {
  revealed: (context, { connection }) =>
    enqueueAwards(context, buildAwards(connection.memberIds, 'reveal', connection.id)),
  callCompleted: (context, { callId, memberIds }) =>
    enqueueAwards(context, buildAwards(memberIds, 'call', callId)),
  meetupCheckedIn: (context, { meetupId, memberIds }) =>
    enqueueAwards(context, buildAwards(memberIds, 'meetup', meetupId)),
  coachSessionCompleted: (context, { sessionId, userId }) =>
    enqueueAwards(context, buildAwards([userId], 'coachSession', sessionId)),

  // Overlapping triggers can skip any count, so this tests what is still due and not for equality.
  // A failure propagates, and the trigger is redelivered.
  async messageCounted(context, { connection, message }) {
    const earnedAwards = buildAwards([message.senderId], 'firstMessage', connection.id);
    if (connection.messageCount >= REVEAL_MESSAGE_COUNT) {
      earnedAwards.push(...buildAwards(connection.memberIds, 'fiftyMessages', connection.id));
    }
    const dueAwards = earnedAwards.filter((award) => !isMessageAwardGranted(connection, award));
    await Promise.all(dueAwards.map((award) => enqueueJob(context, awardMessageXpJob, award)));
  },
};
