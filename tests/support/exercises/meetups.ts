import {
  answerAreaRequestEndpoint,
  cancelMeetupEndpoint,
  completeMeetupEndpoint,
  declineMeetupEndpoint,
  planMeetupEndpoint,
  requestAreaEndpoint,
} from '@carrel/common/api/meetups';
import { KRAKOW } from '../../../dev/seed/upcomingProposal';
import { createAcceptedMeetup, createCheckedInMeetup, sendProposal } from '../meetups';
import type { Participants } from './participants';

/** `connectionId` must be revealed. */
export async function exerciseMeetups({ student, professor, connectionId }: Participants) {
  await student.call(planMeetupEndpoint, { connectionId });
  await student.call(requestAreaEndpoint, { connectionId });
  await professor.call(answerAreaRequestEndpoint, { connectionId, position: KRAKOW });

  await professor.call(declineMeetupEndpoint, await sendProposal(student, connectionId));
  await student.call(cancelMeetupEndpoint, await sendProposal(student, connectionId));

  const chat = { alice: student, bob: professor, connectionId };
  const { meetupId } = await createCheckedInMeetup({ chat });
  await student.call(completeMeetupEndpoint, { meetupId });
  // Only an open meetup has code documents.
  await createAcceptedMeetup({ chat });
}
