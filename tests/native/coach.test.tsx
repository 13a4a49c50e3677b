import type { ResumeSession } from '@carrel/common/entities/coachSession';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { writeDocument } from './support/fakeFirestore';
import { ALICE } from './support/fixtures';
import { openTab, pressControl, renderMemberApp } from './support/renderApp';

const RESUME_SESSION: ResumeSession = {
  id: 'session',
  userId: ALICE.userId,
  kind: 'resume',
  input: 'Built a dashboard.',
  output: {
    job: 'Data analyst',
    summary: 'A clear start.',
    sections: [{ title: 'Experience', feedback: '- Add **measured results**\n- Cut repetition' }],
    rewrites: [{ original: 'Built a dashboard.', improved: 'Built a sales dashboard.' }],
  },
  score: 70,
  modelLabel: null,
  createdAt: new Date('2025-03-03T12:00:00Z'),
};

test.each([
  ['Résumé', 'Upload a PDF'],
  ['Mock interview', 'Start interview'],
  ['Explore', 'Send'],
])('the %s tab offers "%s"', async (tabName, buttonName) => {
  renderMemberApp();
  await openTab('Coach');
  await pressControl(tabName, 'tab');
  expect(await screen.findByRole('button', { name: buttonName })).toBeOnTheScreen();
});

test('a résumé review renders its Markdown', async () => {
  writeDocument(`coachSessions/${RESUME_SESSION.id}`, RESUME_SESSION);
  renderMemberApp();
  await openTab('Coach');
  await pressControl(/^Data analyst/);
  expect(await screen.findByText('measured results')).toBeOnTheScreen();
});
