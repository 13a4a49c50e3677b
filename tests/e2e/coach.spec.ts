import { buildSessionFields, getCoachSessions } from '@carrel/backend/models/coachSessions';
import {
  answerInterviewEndpoint,
  askCoachEndpoint,
  startInterviewEndpoint,
} from '@carrel/common/api/coach';
import { randomUUID } from 'node:crypto';
import { addresses } from '../support/addresses';
import { backend } from '../support/backend';
import { createMember } from '../support/members';
import { createResumePdf } from '../support/pdfs';
import { getButton, getField, getText, openTab, typeAndSend } from './support/actions';
import { uploadPdf } from './support/coach';
import { expect, test } from './support/fixtures';
import { routeToInProcessApi } from './support/inProcessApi';

test('a résumé is uploaded, checked, reviewed and deleted from the history', async ({
  openApp,
}) => {
  const page = await openApp(await createMember(), '/coach');
  await uploadPdf(page, await createResumePdf());
  await expect(getField(page, 'Résumé')).toHaveValue(/^\[name\]\n\[contact\].*seed library/s);
  await getButton(page, 'Get feedback').click();
  await expect(getText(page, /^Delivered the seed library/)).toBeVisible();
  await expect(getText(page, 'Stand-in, not real AI')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('History')).toBeHidden();
});

test('a mock interview resumes after a restart and ends with a summary', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/coach');
  await openTab(page, 'Mock interview');
  await getField(page, 'Job title').fill('Nurse');
  await getButton(page, 'Start interview').click();
  await typeAndSend(page, 'I like people.');
  await expect(getText(page, /Question .2\/5/)).toBeVisible();

  await page.goto('/coach');
  await openTab(page, 'Mock interview');
  await getButton(page, /^Nurse .* Question .2\/5/).click();
  for (let answerCount = 2; answerCount <= 5; answerCount++) {
    await expect(getText(page, new RegExp(`Question .${answerCount}/5`))).toBeVisible();
    await typeAndSend(page, `Last year I trained ${answerCount} volunteers.`);
  }
  await expect(getText(page, 'Summary')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Score .\d+\/10\D/ })).toHaveCount(5);
});

test('an answer that is stored after the app closed is not the next draft', async ({ openApp }) => {
  const member = await createMember();
  const { sessionId } = await member.call(startInterviewEndpoint, {
    role: 'Nurse',
    level: 'entry',
  });
  const interviewPath = `/coach/interview/${sessionId}`;
  const page = await openApp(member, interviewPath);
  await page.route(`**${answerInterviewEndpoint.path}`, () => undefined);
  await typeAndSend(page, 'I like people.');
  await page.goto('/coach');
  await member.call(answerInterviewEndpoint, {
    sessionId,
    questionIndex: 0,
    answer: 'I like people.',
  });
  await page.goto(interviewPath);
  await expect(getText(page, /Question .2\/5/)).toBeVisible();
  await expect(getField(page, 'Message')).toHaveValue('');
});

test('an Explore answer is displayed while it is being written', async ({ openApp }) => {
  const page = await openApp(await createMember({ goals: ['ecology'] }), '/coach');
  await routeToInProcessApi(page, askCoachEndpoint);
  let finishAnswer: (answer: string) => void;
  const defaultModel = backend.dependencies.model;
  backend.dependencies.model = {
    ...defaultModel,
    streamAdvice(_person, _input, onDelta) {
      backend.dependencies.model = defaultModel;
      onDelta('First half.');
      return new Promise((resolve) => (finishAnswer = resolve));
    },
  };
  await openTab(page, 'Explore');
  await typeAndSend(page, 'Where do I start?');
  await expect(getText(page, 'First half.')).toBeVisible();
  finishAnswer('First half. Second half.');
  await expect(getText(page, 'First half. Second half.')).toBeVisible();
});

test('a failed Explore question returns to the input and can be sent again', async ({
  openApp,
}) => {
  const page = await openApp(await createMember(), '/coach');
  await page.route('**/coach/explore/ask', (route) => route.abort(), { times: 1 });
  await openTab(page, 'Explore');
  await typeAndSend(page, 'Is geology for me?');
  await expect(getText(page, "Can't reach Carrel")).toBeVisible();
  await expect(getField(page, 'Message')).toHaveValue('Is geology for me?');
  await getButton(page, 'Send').click();
  await expect(getText(page, 'Stand-in, not real AI')).toBeVisible();
  await expect(getText(page, 'Here is a way to explore geology')).toBeVisible();
  await expect(getField(page, 'Message')).toHaveValue('');
});

test('Markdown from the model has no image and no link', async ({ openApp }) => {
  const member = await createMember();
  const url = `${addresses.appUrl}/untrusted`;
  const answer = `![chart](${url}.png)\n\n<img src="${url}.gif">\n\nRead [this guide](${url}).`;
  const sessionId = randomUUID();
  await getCoachSessions()
    .doc(sessionId)
    .create({
      ...buildSessionFields(backend.getContext(), member.userId, sessionId),
      kind: 'explore',
      input: 'Any tips?',
      output: { turns: [{ question: 'Any tips?', answer }] },
    });
  const page = await openApp(member, '/coach');
  const requestedUrls: string[] = [];
  page.context().on('request', (request) => requestedUrls.push(request.url()));
  await openTab(page, 'Explore');
  await getButton(page, /^Any tips/).click();
  await getText(page, 'this guide').click();
  await getButton(page, 'New chat').click();
  await expect(getText(page, 'History')).toBeVisible();
  expect(requestedUrls.filter((requestedUrl) => requestedUrl.startsWith(url))).toEqual([]);
});

test('offline, the coach says that it needs a connection', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/coach');
  await expect(getButton(page, 'Get feedback')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(getText(page, 'Coach needs a connection.')).toBeVisible();
  await expect(getButton(page, 'Get feedback')).toBeDisabled();
});

test('a password-protected PDF names the cause and offers pasting', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/coach');
  await uploadPdf(page, await createResumePdf({ userPassword: 'secret' }));
  await expect(getText(page, 'This PDF is locked with a password.')).toBeVisible();
  await expect(getText(page, 'You can paste the text below instead.')).toBeVisible();
});
