import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { openAccountStorage } from '../../frontend/src/services/accountStorage';
import { ALICE, BOB, CONNECTION_ID, writeChat } from './support/fixtures';
import { fillField, openChat, openTab, pressControl, renderMemberApp } from './support/renderApp';

async function retryAfterCrash() {
  await screen.findByText('Something went wrong.');
  // React logs the expected crash, which the shared setup would report as a failure.
  jest.mocked(console.error).mockClear();
  await pressControl('Try again');
  await waitForElementToBeRemoved(() => screen.getByText('Something went wrong.'));
}

/** Starts the app with a cached name that React cannot render. */
async function crashOnCachedValue() {
  const storage = await openAccountStorage(ALICE.userId);
  await storage.write(`partnerName/${CONNECTION_ID}`, { invalid: true });
  writeChat({ revealedAt: new Date() });
  renderMemberApp();
  await openTab('Chats');
}

test('Try again recovers from a cached value that crashes a screen', async () => {
  await crashOnCachedValue();
  await retryAfterCrash();
  await openTab('Chats');
  expect(await screen.findByText(BOB.pseudonym)).toBeOnTheScreen();
});

test('recovery keeps a draft', async () => {
  writeChat();
  renderMemberApp();
  await openChat();
  await fillField('Message', 'Half a sentence');
  act(() => writeChat({ personas: undefined }));
  act(() => writeChat());
  await retryAfterCrash();
  expect(await screen.findByDisplayValue('Half a sentence')).toBeOnTheScreen();
});

test('recovery keeps the outbox', async () => {
  const entry = { id: 'unsent', connectionId: 'other', body: 'Hello', status: 'failed' };
  await (await openAccountStorage(ALICE.userId)).write('outbox/unsent', entry);
  await crashOnCachedValue();
  await retryAfterCrash();
  expect((await openAccountStorage(ALICE.userId)).readAll('outbox/')).toEqual([entry]);
});

test('the app starts with a truncated outbox entry', async () => {
  await AsyncStorage.setItem(`account/${ALICE.userId}/outbox/unsent`, '{"json":{"bo');
  renderMemberApp();
  expect(await screen.findByRole('heading', { name: 'Matches' })).toBeOnTheScreen();
});
