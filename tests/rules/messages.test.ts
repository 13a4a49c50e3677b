import { messageBodySchema } from '@carrel/common/entities/message';
import { doc, setDoc } from 'firebase/firestore';
import { beforeEach, expect, test } from 'vitest';
import {
  buildOwnerMessage,
  CONNECTION,
  databases,
  isAllowed,
  USER,
  writeAccounts,
  writeAsServer,
} from './environment';

function canSend(changes = {}, message = buildOwnerMessage()) {
  return isAllowed(
    setDoc(doc(databases.owner, 'connections/chat/messages', message.id), {
      ...message,
      ...changes,
    }),
  );
}

beforeEach(writeAccounts);

test.each([
  { senderId: 'partner' },
  { kind: 'system' },
  { kind: 'call' },
  { sentAt: new Date(0) },
  { translations: { es: 'Hola' } },
  { connectionId: 'other' },
  { clientId: 'other' },
  { language: 'xx' },
  { body: 5 },
  { extraField: true },
])('refuses a message with %j', async (changes) => {
  expect(await canSend(changes)).toBe(false);
});

test("refuses a system message's id", async () => {
  expect(await canSend({}, buildOwnerMessage('revealed_chat'))).toBe(false);
});

test.each(['pending', 'declined', 'blocked', 'ended'])(
  'refuses a message while the connection is %s',
  async (state) => {
    await writeAsServer({ 'connections/chat': { ...CONNECTION, state } });
    expect(await canSend()).toBe(false);
  },
);

test.each([
  ['refuses', 600_000, false],
  ['accepts', -600_000, true],
])('%s a message when the pause ends in %i ms', async (_verb, offsetMs, expected) => {
  await writeAsServer({
    'users/owner': { ...USER, sendPausedUntil: new Date(Date.now() + offsetMs) },
  });
  expect(await canSend()).toBe(expected);
});

test.each([
  ['1,999 letters and an emoji', `${'a'.repeat(1999)}😀`, true],
  ['2,000 letters and an emoji', `${'a'.repeat(2000)}😀`, false],
  ['2,000 emoji', '😀'.repeat(2000), true],
  ['2,000 Chinese characters', '字'.repeat(2000), true],
  ['emoji on many lines', `${'😀\n'.repeat(999)}😀`, true],
  ['2,001 letters', 'a'.repeat(2001), false],
  ['white space', ' \n', false],
])('the app and the rules judge %s alike', async (_name, body, expected) => {
  expect({
    app: messageBodySchema.safeParse(body).success,
    rules: await canSend({ body }),
  }).toEqual({ app: expected, rules: expected });
});
