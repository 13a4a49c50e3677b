import { getAreaRequests } from '@carrel/backend/models/areaRequests';
import { readDocument } from '@carrel/backend/models/database';
import { getCodeReference } from '@carrel/backend/models/meetupCodes';
import { getMeetups, queryOpenMeetups } from '@carrel/backend/models/meetups';
import { getMessages } from '@carrel/backend/models/messages';
import { findVisibleArea } from '@carrel/backend/models/pings';
import { findProfiles } from '@carrel/backend/models/profiles';
import {
  acceptMeetupEndpoint,
  answerAreaRequestEndpoint,
  checkInEndpoint,
  proposeMeetupEndpoint,
} from '@carrel/common/api/meetups';
import { getConnectionId } from '@carrel/common/entities/connection';
import type { AreaRequest, Meetup } from '@carrel/common/entities/meetup';
import type { PersonClient } from '../personClient';
import { respondToChanges, type Scenario } from '../scenario';
import { buildUpcomingProposal, KRAKOW } from '../upcomingProposal';

const CODE_PATTERN = /\b\d{6}\b/;

const attendedMeetupIds = new Set<string>();

/** Shares the area of whichever member is on the map, or else Kraków. */
async function shareArea(person: PersonClient, { connectionId, memberIds }: AreaRequest) {
  const members = await findProfiles(memberIds);
  const areas = await Promise.all(members.map((member) => findVisibleArea(member, new Date())));
  const position = areas.find((area) => area !== null) ?? KRAKOW;
  await person.call(answerAreaRequestEndpoint, { connectionId, position });
}

/** Sends the person's code to the chat, and checks in with any code that the partner sends. */
async function exchangeCodes(person: PersonClient, { id: meetupId, connectionId }: Meetup) {
  if (attendedMeetupIds.has(meetupId)) return;
  attendedMeetupIds.add(meetupId);
  const ownCode = await readDocument(getCodeReference(meetupId, person.userId));
  if (!ownCode) return;

  respondToChanges(getMessages(connectionId).where('sentAt', '>', new Date()), async (message) => {
    const code = CODE_PATTERN.exec(message.body)?.[0];
    if (!code || message.senderId === person.userId) return;
    const meetup = await readDocument(getMeetups().doc(meetupId));
    if (meetup?.state !== 'accepted') return;
    await person
      .call(checkInEndpoint, { meetupId, code })
      .catch(() => person.sendMessage(connectionId, 'I could not check in with that code.', 'en'));
  });
  await person.sendMessage(connectionId, `My code is ${ownCode.code}. What is yours?`, 'en');
}

async function respondToMeetup(person: PersonClient, meetup: Meetup) {
  if (meetup.state === 'accepted') await exchangeCodes(person, meetup);
  if (meetup.state === 'proposed' && meetup.proposerId !== person.userId)
    await person.call(acceptMeetupEndpoint, { meetupId: meetup.id });
}

export const meetupsScenario: Scenario = {
  async seed({ getPerson }) {
    const mentor = getPerson('revealed-mentor');
    const connectionId = getConnectionId('student', mentor.userId);
    await mentor.call(proposeMeetupEndpoint, buildUpcomingProposal(connectionId, new Date()));
  },

  simulate({ findSimulatedPerson }) {
    respondToChanges(getAreaRequests().where('state', '==', 'pending'), async (request) => {
      const person = findSimulatedPerson(request.recipientId);
      if (person) await shareArea(person, request);
    });
    respondToChanges(queryOpenMeetups(), async (meetup) => {
      const [person] = meetup.memberIds.flatMap((userId) => findSimulatedPerson(userId) ?? []);
      if (person) await respondToMeetup(person, meetup);
    });
  },
};
