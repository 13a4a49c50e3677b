import { isMeetupOpen, type Meetup } from '@carrel/common/entities/meetup';
import type { BackendContext } from '../context';
import { findConnection } from '../models/connections';
import { readDocument, readQuery, runTransaction } from '../models/database';
import { closeMeetupSilently } from '../models/meetupClosure';
import { getMeetups } from '../models/meetups';

const BATCH_SIZE = 200;

function listDueMeetups(deadlineField: 'closesAt' | 'reminderDueAt', now: Date) {
  return readQuery(getMeetups().where(deadlineField, '<=', now).limit(BATCH_SIZE));
}

/** Returns true for exactly one caller, so that overlapping runs send one reminder. */
function claimReminder(meetupId: string): Promise<boolean> {
  return runTransaction(async (transaction) => {
    const reference = getMeetups().doc(meetupId);
    const meetup = await readDocument(reference, transaction);
    if (!meetup?.reminderDueAt) return false;
    transaction.update(reference, { reminderDueAt: null });
    return true;
  });
}

async function sendReminder(context: BackendContext, meetup: Meetup): Promise<void> {
  if (!(await claimReminder(meetup.id)) || meetup.startsAt < context.now) return;
  const connection = await findConnection(meetup.connectionId);
  if (!connection) return;
  for (const actorId of meetup.memberIds)
    await context.emitEvent('partnerActed', { connection, actorId, kind: 'meetupReminder' });
}

export async function sendMeetupReminders(context: BackendContext): Promise<void> {
  const meetups = await listDueMeetups('reminderDueAt', context.now);
  await Promise.all(meetups.map((meetup) => sendReminder(context, meetup)));
}

export async function closeExpiredMeetups({ now }: BackendContext): Promise<void> {
  const meetups = await listDueMeetups('closesAt', now);
  await Promise.all(
    meetups.map(({ id }) => closeMeetupSilently(id, (latest) => !isMeetupOpen(latest, now))),
  );
}
