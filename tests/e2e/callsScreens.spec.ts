import { getCalls } from '@carrel/backend/models/calls';
import { acceptCallEndpoint } from '@carrel/common/api/calls';
import { addMilliseconds, HOUR_MS } from '@carrel/common/duration';
import { startCall } from '../support/calls';
import { createChat, createRevealedChat, type Chat } from '../support/chats';
import { getButton } from './support/actions';
import { auditScreen } from './support/auditScreen';
import { MEDIA_PERMISSIONS, waitForCameraPreview, waitUntilConnected } from './support/calls';
import { expect, test } from './support/fixtures';

/** An audit can outlast the timeouts, and the caller has no app to send heartbeats. */
async function extendDeadlines({ alice, bob }: Chat, callId: string) {
  const deadline = addMilliseconds(new Date(), HOUR_MS);
  await getCalls()
    .doc(callId)
    .update({ deadlines: { [alice.userId]: deadline, [bob.userId]: deadline } });
}

test('audit: an anonymous call', async ({ openApp }) => {
  const chat = await createChat();
  const page = await openApp(chat.bob, `/chat/${chat.connectionId}`, MEDIA_PERMISSIONS);
  await getButton(page, 'Call').click();
  await auditScreen(page, 'call-dialog');
  await getButton(page, 'Close').click();

  const callId = await startCall(chat.alice, chat.connectionId, 'video');
  await extendDeadlines(chat, callId);
  await expect(getButton(page, 'Accept')).toBeVisible();
  await auditScreen(page, 'call-incoming');

  await getButton(page, 'Accept').click();
  await expect(page.getByTestId('own-tile')).toBeVisible();
  await extendDeadlines(chat, callId);
  await waitUntilConnected(page);
  await page.getByRole('switch', { name: 'Mute' }).check();
  await auditScreen(page, 'call-anonymous');

  await getButton(page, 'Minimise').click();
  await auditScreen(page, 'call-minimised');
});

test('audit: a video call after a reveal', async ({ openApp }) => {
  const chat = await createRevealedChat();
  const page = await openApp(chat.bob, '/', MEDIA_PERMISSIONS);
  const callId = await startCall(chat.alice, chat.connectionId, 'video');
  await chat.bob.call(acceptCallEndpoint, { callId });
  await extendDeadlines(chat, callId);
  await getButton(page, 'Join').click();
  await page.getByRole('switch', { name: 'Camera' }).click();
  await waitForCameraPreview(page);
  await auditScreen(page, 'call-video');
});
