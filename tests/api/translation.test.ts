import { getMessages } from '@carrel/backend/models/messages';
import { DAILY_CALL_LIMITS } from '@carrel/backend/models/modelAllowance';
import { conversationsSource } from '@carrel/backend/personalData/conversations';
import { ApiError } from '@carrel/common/api/endpoint';
import { translateMessagesEndpoint } from '@carrel/common/api/translations';
import { LANGUAGES, type Language } from '@carrel/common/languages';
import { beforeEach, expect, test, vi } from 'vitest';
import { standInModel } from '../../dev/model/standInModel';
import { backend } from '../support/backend';
import { createChat, getConnection, sendMessage } from '../support/chats';
import { createMember } from '../support/members';
import { setUsedAllowance } from '../support/modelAllowance';

const translateTexts = vi.fn(standInModel.translateTexts);

beforeEach(() => {
  backend.dependencies.model = { ...standInModel, translateTexts: translateTexts.mockReset() };
});

/** Alice has sent `bodies` in Spanish, and Bob reads them. */
async function createSpanishChat(...bodies: string[]) {
  const { alice, bob, connectionId } = await createChat({ language: 'es' });
  const messageIds: string[] = [];
  for (const body of bodies)
    messageIds.push((await sendMessage(alice, connectionId, body, 'es')).id);

  async function requestTexts(language: Language = 'en', reader = bob) {
    const input = { connectionId, messageIds, language };
    const { translations } = await reader.call(translateMessagesEndpoint, input);
    return messageIds.map((id) => translations[id]);
  }
  const getFirstMessage = async () =>
    (await getMessages(connectionId).doc(messageIds[0]).get()).data();
  return { alice, connectionId, requestTexts, getFirstMessage };
}

test('the reply carries the translation of each message', async () => {
  const chat = await createSpanishChat('Hola', 'Gracias');
  expect(await chat.requestTexts()).toEqual(['Hello', 'Thank you']);
});

test('a translation is cached on its message with the label of the model', async () => {
  const chat = await createSpanishChat('Hola');
  await chat.requestTexts();
  expect(await chat.getFirstMessage()).toMatchObject({
    body: 'Hola',
    translations: { en: 'Hello' },
    modelLabel: standInModel.label,
  });
});

test('a second view is served from the cache', async () => {
  const chat = await createSpanishChat('Hola');
  await chat.requestTexts();
  expect(await chat.requestTexts()).toEqual(['Hello']);
  expect(translateTexts).toHaveBeenCalledTimes(1);
});

test('a message can be translated into each of the other 41 languages', async () => {
  const chat = await createSpanishChat('Gracias');
  for (const language of LANGUAGES) await chat.requestTexts(language);
  const { translations } = await chat.getFirstMessage();
  expect(Object.keys(translations).sort()).toEqual(LANGUAGES.filter((code) => code !== 'es'));
});

test('the conversation preview receives the translation of the latest message', async () => {
  const chat = await createSpanishChat('Hola', 'Gracias');
  await chat.requestTexts();
  const { lastMessage } = await getConnection(chat.connectionId);
  expect(lastMessage.translations).toEqual({ en: 'Thank you' });
});

test('a later request sends the model only the messages that failed', async () => {
  const chat = await createSpanishChat('Hola', 'Estudio química');
  expect(await chat.requestTexts()).toEqual(['Hello', undefined]);
  await chat.requestTexts();
  expect(translateTexts).toHaveBeenLastCalledWith(['Estudio química'], 'en');
});

test('a model failure is reported and not cached', async () => {
  const chat = await createSpanishChat('Hola');
  translateTexts.mockRejectedValueOnce(new ApiError('model_unavailable'));
  await expect(chat.requestTexts()).rejects.toMatchObject({ code: 'model_unavailable' });
  expect(await chat.requestTexts()).toEqual(['Hello']);
});

test('long messages are split across model calls that fail independently', async () => {
  const chat = await createSpanishChat(...Array(4).fill('a'.repeat(2000)), 'Hola');
  translateTexts.mockImplementation(async (texts) => {
    if (texts.length > 1) throw new ApiError('model_unavailable');
    return ['Hello'];
  });
  expect(await chat.requestTexts()).toEqual([...Array(4), 'Hello']);
});

test('a message without letters is not sent to the model', async () => {
  const chat = await createSpanishChat('👍 12:30');
  await chat.requestTexts();
  expect(translateTexts).not.toHaveBeenCalled();
});

test("the reader's own message is not sent to the model", async () => {
  const chat = await createSpanishChat('Hola');
  await chat.requestTexts('en', chat.alice);
  expect(translateTexts).not.toHaveBeenCalled();
});

test('a person outside the connection is refused', async () => {
  const chat = await createSpanishChat('Hola');
  await expect(chat.requestTexts('en', await createMember())).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a message that is purged during the model call keeps no translation', async () => {
  const chat = await createSpanishChat('Hola');
  translateTexts.mockImplementation(async () => {
    await conversationsSource.purgeData(chat.alice.userId, backend.getContext());
    return ['Hello'];
  });
  expect(await chat.requestTexts()).toEqual([undefined]);
  expect((await chat.getFirstMessage()).translations).toEqual({});
});

test('translation stops when the daily allowance is used', async () => {
  const chat = await createSpanishChat('Hola');
  const { userB } = await getConnection(chat.connectionId);
  await setUsedAllowance(userB, 'translation', DAILY_CALL_LIMITS.translation);
  await expect(chat.requestTexts()).rejects.toMatchObject({ code: 'allowance_used' });
});
