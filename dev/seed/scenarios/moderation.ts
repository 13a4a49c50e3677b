import { readQuery } from '@carrel/backend/models/database';
import { getMessages } from '@carrel/backend/models/messages';
import { setModerator } from '@carrel/backend/models/moderators';
import {
  acceptConnectionEndpoint,
  requestConnectionEndpoint,
} from '@carrel/common/api/connections';
import { createReportEndpoint } from '@carrel/common/api/reports';
import { submitIdPhotoEndpoint } from '@carrel/common/api/verification';
import { ADULT_AGE, getAge } from '@carrel/common/rules/age';
import { drawIdCard } from '../idCard';
import type { PersonClient } from '../personClient';
import { createRandom } from '../random';
import type { Scenario } from '../scenario';

const ID_REQUEST_COUNT = 3;

/** The messages alternate between the target and the reporter. */
const INCIDENTS = [
  {
    reason: 'spam',
    note: '',
    messages: ['I write essays and theses. Best prices, first page free!'],
  },
  {
    reason: 'harassment',
    note: 'This started when I refused to share my coursework.',
    messages: [
      'Send me your solutions for this week.',
      'Sorry, I would rather not.',
      'You are useless. No wonder nobody studies with you.',
    ],
  },
  {
    reason: 'unsafe',
    note: 'They keep asking where I live.',
    messages: [
      'Which hall do you live in?',
      'I prefer to keep that private.',
      'Tell me, or I will find out myself.',
    ],
  },
] as const;

async function connectPeople(requester: PersonClient, recipient: PersonClient): Promise<string> {
  const request = await requester.call(requestConnectionEndpoint, { userId: recipient.userId });
  await recipient.call(acceptConnectionEndpoint, request);
  return request.connectionId;
}

async function reportIncident(
  reporter: PersonClient,
  target: PersonClient,
  { reason, note, messages }: (typeof INCIDENTS)[number],
): Promise<void> {
  const connectionId = await connectPeople(target, reporter);
  for (const [index, body] of messages.entries()) {
    await (index % 2 === 0 ? target : reporter).sendMessage(connectionId, body);
  }
  const messageIds = (await readQuery(getMessages(connectionId))).map((message) => message.id);
  const report = { userId: target.userId, reason, note, messageIds, shouldBlock: true };
  await reporter.call(createReportEndpoint, report);
}

export const moderationScenario: Scenario = {
  async seed({ people, getPerson }) {
    const now = new Date();
    await setModerator({ moderatorId: null, userId: 'moderator', isModerator: true }, now);
    // The Moderators screen offers chat partners as candidates.
    await connectPeople(getPerson('moderator'), getPerson('professor'));

    const generatedPeople = people.filter(({ userId }) => userId.startsWith('person-'));
    const adults = generatedPeople.filter(({ account }) => getAge(account, now) >= ADULT_AGE);
    for (const incident of INCIDENTS) {
      const [reporter, target] = adults.splice(-2);
      if (reporter && target) await reportIncident(reporter, target, incident);
    }

    const random = createRandom(3);
    const applicants = generatedPeople.filter(({ isVerified }) => !isVerified);
    for (const { realName, account, call } of applicants.slice(0, ID_REQUEST_COUNT)) {
      const issuer = account.universityId ?? 'Riverside Academy';
      const photoBase64 = await drawIdCard({ ...account, realName, issuer }, random);
      await call(submitIdPhotoEndpoint, { photoBase64 });
    }
  },
};
