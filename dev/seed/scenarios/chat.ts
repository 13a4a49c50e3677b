import { getConnections } from '@carrel/backend/models/connections';
import {
  acceptConnectionEndpoint,
  requestConnectionEndpoint,
} from '@carrel/common/api/connections';
import { requestRevealEndpoint } from '@carrel/common/api/reveal';
import {
  getPartnerId,
  getRevealFlagName,
  type Connection,
} from '@carrel/common/entities/connection';
import { REVEAL_MESSAGE_COUNT } from '@carrel/common/limits';
import { DIALOGUE } from '../dialogue';
import type { PersonClient } from '../personClient';
import { respondToChanges, type Scenario } from '../scenario';

const REPLIES = {
  en: [
    'Good question. What have you tried so far?',
    'That sounds interesting.',
    'Tell me more.',
    'What are you working on this week?',
  ],
  es: ['Hola', '¿Cómo estás?', 'Gracias', '¿Qué estudias?'],
};

async function createChat(
  first: PersonClient,
  second: PersonClient,
  messageCount: number,
): Promise<string> {
  const { connectionId } = await first.call(requestConnectionEndpoint, { userId: second.userId });
  await second.call(acceptConnectionEndpoint, { connectionId });
  for (let index = 0; index < messageCount; index++) {
    await (index % 2 === 0 ? first : second).sendMessage(
      connectionId,
      DIALOGUE[index % DIALOGUE.length] ?? '',
    );
  }
  return connectionId;
}

const answeredMessageIds = new Set<string>();

async function respondInChat(person: PersonClient, connection: Connection): Promise<void> {
  const { id: connectionId, state, lastMessage } = connection;
  if (state === 'pending' && connection.userB === person.userId)
    await person.call(acceptConnectionEndpoint, { connectionId });
  if (state !== 'active') return;

  const partnerId = getPartnerId(connection, person.userId);
  if (!connection.revealedAt && connection[getRevealFlagName(connection, partnerId)]) {
    await person.call(requestRevealEndpoint, { connectionId });
  }
  if (
    lastMessage?.kind === 'text' &&
    lastMessage.senderId === partnerId &&
    !answeredMessageIds.has(lastMessage.id)
  ) {
    answeredMessageIds.add(lastMessage.id);
    const language = person.account.language === 'es' ? 'es' : 'en';
    const replyIndex = (connection.sentCounts[person.userId] ?? 0) % REPLIES[language].length;
    await person.sendMessage(connectionId, REPLIES[language][replyIndex] ?? '', language);
  }
}

export const chatScenario: Scenario = {
  async seed({ getPerson }) {
    const student = getPerson('student');
    const mentor = getPerson('revealed-mentor');
    const connectionId = await createChat(student, mentor, REVEAL_MESSAGE_COUNT);
    for (const person of [student, mentor])
      await person.call(requestRevealEndpoint, { connectionId });
    await createChat(getPerson('unrevealed-peer'), student, REVEAL_MESSAGE_COUNT - 1);
    const spanishPeer = getPerson('spanish-peer');
    await spanishPeer.sendMessage(await createChat(spanishPeer, student, 0), 'Hola');
    for (const userId of ['student', 'mentor', 'professor']) {
      await getPerson('requesting-peer').call(requestConnectionEndpoint, {
        userId,
        note: 'I am starting my first project and would value a second opinion.',
      });
    }
  },

  simulate({ findSimulatedPerson }) {
    respondToChanges(getConnections(), async (connection) => {
      const [person, otherPerson] = connection.memberIds.flatMap(
        (userId) => findSimulatedPerson(userId) ?? [],
      );
      // Two simulated people would answer each other forever.
      if (person && !otherPerson) await respondInChat(person, connection);
    });
  },
};
