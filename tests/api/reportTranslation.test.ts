import { translateReportEndpoint } from '@carrel/common/api/moderation';
import { beforeEach, expect, test } from 'vitest';
import { backend } from '../support/backend';
import { createChat, sendMessage } from '../support/chats';
import { createMember, type Member } from '../support/members';
import {
  createCase,
  createDecidedCase,
  createModerator,
  DISMISSAL,
  fileReport,
} from '../support/moderation';

const UNTRANSLATABLE_TEXT = 'Untranslatable';

let moderator: Member;

beforeEach(async () => {
  moderator = await createModerator();
  backend.dependencies.model = {
    ...backend.dependencies.model,
    translateTexts: async (texts, language) =>
      texts.map((text) => (text === UNTRANSLATABLE_TEXT ? null : `${language}: ${text}`)),
  };
});

function translateReport(reportId: string) {
  return moderator.call(translateReportEndpoint, { reportId, language: 'de' });
}

test('the note and the evidence are translated in order', async () => {
  const { alice, bob, connectionId } = await createChat({}, { about: 'Perfil' });
  const message = await sendMessage(bob, connectionId, 'Mensaje', 'es');
  const reportId = await fileReport(alice, bob, { note: 'Nota', messageIds: [message.id] });
  expect(await translateReport(reportId)).toMatchObject({
    note: 'de: Nota',
    evidence: ['de: Mensaje', 'de: Perfil'],
  });
});

test('a text that the model cannot translate is null', async () => {
  const { reportId } = await createCase({ about: 'Perfil' }, { note: UNTRANSLATABLE_TEXT });
  expect(await translateReport(reportId)).toMatchObject({ note: null, evidence: ['de: Perfil'] });
});

test('a text without letters is returned unchanged', async () => {
  const { reportId } = await createCase({ about: '🔪 123' });
  expect(await translateReport(reportId)).toMatchObject({ note: '', evidence: ['🔪 123'] });
});

test('a moderator cannot translate a report about themselves', async () => {
  const reportId = await fileReport(await createMember(), moderator);
  await expect(translateReport(reportId)).rejects.toMatchObject({ code: 'not_found' });
});

test('a decided report cannot be translated', async () => {
  const { reportId } = await createDecidedCase(moderator, DISMISSAL);
  await expect(translateReport(reportId)).rejects.toMatchObject({ code: 'not_found' });
});
