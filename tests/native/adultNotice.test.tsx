import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { writeAccount, writeChat } from './support/fixtures';
import { openChat, pressControl, renderMemberApp } from './support/renderApp';

const NOTICE = /^This person is an adult/;

async function openRevealDialog() {
  writeChat({ messageCount: 50 });
  renderMemberApp();
  await openChat();
  await pressControl('Reveal');
  await screen.findByText('Reveal together?');
}

test('a minor is advised before revealing to a mentor', async () => {
  await openRevealDialog();
  act(() => writeAccount({ adultFrom: new Date('2999-01-01') }));
  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});

test('an adult gets no advice for minors', async () => {
  await openRevealDialog();
  expect(screen.queryByText(NOTICE)).toBeNull();
});
