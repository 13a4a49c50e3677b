import { answerInterviewEndpoint, startInterviewEndpoint } from '@carrel/common/api/coach';
import { createChat, sendMessage } from '../support/chats';
import { createMember } from '../support/members';
import { createResumePdf } from '../support/pdfs';
import { getBubble, getButton, getField, getText, openTab, typeAndSend } from './support/actions';
import { auditScreen } from './support/auditScreen';
import { uploadPdf } from './support/coach';
import { expect, test } from './support/fixtures';

test('audit: résumé review', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/coach');
  await getField(page, 'Résumé').fill('Biology student');
  await uploadPdf(page, await createResumePdf());
  await expect(getButton(page, 'Replace')).toBeVisible();
  await auditScreen(page, 'coach-replace-text');
  await getButton(page, 'Replace').click();
  await auditScreen(page, 'coach-resume');
  await getField(page, 'Job you want (optional)').fill('Biology lab technician');
  await getButton(page, 'Get feedback').click();
  await expect(getText(page, 'Fit with the job').last()).toBeVisible();
  await auditScreen(page, 'coach-resume-review');
});

test('audit: mock interview', async ({ openApp }) => {
  const member = await createMember();
  const { sessionId } = await member.call(startInterviewEndpoint, {
    role: 'Lab technician',
    level: 'entry',
  });
  const answer = 'Last summer I organised 400 seed samples for my department.';
  const answerQuestion = (questionIndex: number) =>
    member.call(answerInterviewEndpoint, { sessionId, questionIndex, answer });
  await answerQuestion(0);
  const page = await openApp(member, '/coach');
  await openTab(page, 'Mock interview');
  await expect(getText(page, 'History')).toBeVisible();
  await auditScreen(page, 'coach-interview-setup');
  await getButton(page, /^Lab technician/).click();
  await expect(getField(page, 'Message')).toBeVisible();
  await auditScreen(page, 'coach-interview');
  for (const questionIndex of [1, 2, 3, 4]) await answerQuestion(questionIndex);
  await expect(getText(page, 'Summary')).toBeVisible();
  await auditScreen(page, 'coach-interview-summary');
});

test('audit: Explore', async ({ openApp }) => {
  const page = await openApp(await createMember({ goals: ['ecology', 'internships'] }), '/coach');
  await openTab(page, 'Explore');
  await expect(page.getByTestId('loading')).toBeHidden();
  await auditScreen(page, 'coach-explore-start');
  await typeAndSend(page, 'I like being outdoors. Where do I start?');
  await expect(getButton(page, 'New chat')).toBeEnabled();
  await auditScreen(page, 'coach-explore');
});

test('audit: translated chat', async ({ openApp }) => {
  const { alice, bob, connectionId } = await createChat({ language: 'ar' });
  await sendMessage(alice, connectionId, 'مرحبًا', 'ar');
  await sendMessage(bob, connectionId, 'What do you study?');
  await sendMessage(
    alice,
    connectionId,
    'أدرس الكيمياء في السنة الثانية، وأبحث عن شريك للمذاكرة قبل الامتحانات!',
    'ar',
  );
  const page = await openApp(bob, `/chat/${connectionId}`);
  await expect(getBubble(page, 'Hello')).toBeVisible();
  await expect(getText(page, /^أدرس/)).toHaveCSS('direction', 'rtl');
  await auditScreen(page, 'chat-translated');
});
