import { queryCallsOf } from '@carrel/backend/models/calls';
import { getConnections } from '@carrel/backend/models/connections';
import { readQuery } from '@carrel/backend/models/database';
import { blockUserEndpoint } from '@carrel/common/api/blocks';
import { RING_TIMEOUT_MS } from '@carrel/common/entities/call';
import type { Page } from '@playwright/test';
import { createActiveCall, startCall } from '../support/calls';
import { createChat, createRevealedChat } from '../support/chats';
import { getButton, getText, openTab } from './support/actions';
import {
  getCallScreen,
  getCameraPreview,
  MEDIA_PERMISSIONS,
  placeCall,
  waitForCameraPreview,
  waitUntilConnected,
} from './support/calls';
import { expect, test } from './support/fixtures';

/** Reloads the page, and from then on appends the kind of every media track that it requests. */
async function recordMediaRequests(page: Page) {
  const requestedKinds: string[] = [];
  await page.exposeFunction('recordMediaRequest', (kind: string) => requestedKinds.push(kind));
  await page.addInitScript(() => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = async (constraints) => {
      await Reflect.get(window, 'recordMediaRequest')(constraints?.video ? 'video' : 'audio');
      return getUserMedia(constraints);
    };
  });
  await page.reload();
  return requestedKinds;
}

function getCameraSwitch(page: Page) {
  return page.getByRole('switch', { name: 'Camera' });
}

test('acceptance 6: a video call before a reveal shows avatars and pseudonyms, and requests no camera', async ({
  openApp,
}) => {
  const { alice, bob, connectionId } = await createChat();
  const calleePage = await openApp(bob, '/', MEDIA_PERMISSIONS);
  const calleeRequests = await recordMediaRequests(calleePage);
  const callerPage = await openApp(alice, `/chat/${connectionId}`, MEDIA_PERMISSIONS);
  const callerRequests = await recordMediaRequests(callerPage);

  await placeCall(callerPage, 'Video call');
  await expect(getCallScreen(calleePage)).toContainText('Your voice can still be recognised.');
  await getButton(calleePage, 'Accept').click();

  for (const [page, partner] of [
    [callerPage, bob],
    [calleePage, alice],
  ] as const) {
    await waitUntilConnected(page);
    await expect(getCallScreen(page)).toContainText(partner.pseudonym);
    await expect(page.locator('body')).not.toContainText(partner.realName);
    await expect(page.getByTestId('partner-tile').getByRole('img', { name: /, / })).toBeVisible();
    await expect(page.getByTestId('own-tile')).toContainText('Camera off');
    await expect(getCameraSwitch(page)).toBeDisabled();
  }
  expect(callerRequests).toEqual(['audio']);
  expect(calleeRequests).toEqual(['audio']);
});

test('a reveal during a call leaves the camera off', async ({ openApp }) => {
  const { alice, bob, connectionId } = await createChat();
  const page = await openApp(bob, '/', MEDIA_PERMISSIONS);
  const mediaRequests = await recordMediaRequests(page);
  await openTab(page, 'Chats');
  await startCall(alice, connectionId, 'video');
  await getButton(page, 'Accept').click();
  await waitUntilConnected(page);

  await getConnections().doc(connectionId).update({ revealedAt: new Date() });

  await expect(getCallScreen(page)).toContainText(alice.realName);
  await expect(getCameraSwitch(page)).toBeEnabled();
  expect(mediaRequests).toEqual(['audio']);
});

test('after a reveal, the camera preview follows the camera switch', async ({ openApp }) => {
  const { alice, bob, connectionId } = await createRevealedChat();
  const page = await openApp(bob, '/', MEDIA_PERMISSIONS);
  await openTab(page, 'You');
  await startCall(alice, connectionId, 'video');
  await getButton(page, 'Accept').click();
  await waitForCameraPreview(page);
  const stream = await getCameraPreview(page).evaluateHandle(
    (video: HTMLVideoElement) => video.srcObject as MediaStream,
  );

  await getCameraSwitch(page).click();

  await expect(page.getByTestId('own-tile')).toContainText('Camera off');
  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
});

test('an app that opens during a call joins it only when asked, and can hang up', async ({
  openApp,
}) => {
  const { bob, connectionId } = await createActiveCall();
  const page = await openApp(bob, `/chat/${connectionId}`, MEDIA_PERMISSIONS);
  await getButton(page, 'Join').click();
  await waitUntilConnected(page);
  await getButton(page, 'Hang up').click();
  await expect(getText(page, /^Call ended · /)).toBeVisible();
});

test('a block by the partner closes the call screen', async ({ openApp }) => {
  const { alice, bob } = await createActiveCall();
  const page = await openApp(bob, '/', MEDIA_PERMISSIONS);
  await getButton(page, 'Join').click();
  await waitUntilConnected(page);
  await alice.call(blockUserEndpoint, { userId: bob.userId });
  await expect(page.getByTestId('call-status')).toBeHidden();
});

test('during a call, the chat opens and a block from it ends the call', async ({ openApp }) => {
  const { bob } = await createActiveCall();
  const page = await openApp(bob, '/', MEDIA_PERMISSIONS);
  await getButton(page, 'Join').click();
  await waitUntilConnected(page);
  await getButton(page, 'Open chat').click();
  await expect(getButton(page, /^Call in progress/)).toBeVisible();
  await getButton(page, 'Block or report').click();
  await getButton(page, 'Block').click();
  await getButton(page, 'Block').click();
  await expect(getText(page, 'This chat has ended.')).toBeVisible();
  await expect(getButton(page, /^Call in progress/)).toBeHidden();
});

test('an unanswered call stops ringing and posts a missed-call message', async ({ openApp }) => {
  const { alice, connectionId } = await createChat();
  const page = await openApp(alice, `/chat/${connectionId}`, MEDIA_PERMISSIONS);
  await placeCall(page, 'Voice call');
  await expect(page.getByTestId('call-status')).toHaveText('Ringing…');
  await expect(getCallScreen(page)).toBeHidden({ timeout: 2 * RING_TIMEOUT_MS });
  await expect(getText(page, 'Missed call')).toBeVisible();
});

test('a denied microphone blocks the call and links to Settings', async ({ openApp }) => {
  const { alice, connectionId } = await createChat();
  const page = await openApp(alice, `/chat/${connectionId}`, { permissions: ['camera'] });
  await placeCall(page, 'Voice call');
  await expect(getText(page, 'Calls need your microphone.')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  expect(await readQuery(queryCallsOf(alice.userId))).toEqual([]);
});

test('a denied camera downgrades the call to voice and links to Settings', async ({ openApp }) => {
  const { alice, connectionId } = await createRevealedChat();
  const page = await openApp(alice, `/chat/${connectionId}`, { permissions: ['microphone'] });
  await placeCall(page, 'Video call');
  await expect(getCallScreen(page)).toHaveAccessibleName('Voice call');
  await expect(getCallScreen(page)).toContainText("Carrel can't use your camera");
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

test('offline, a call shows the offline banner and can still be left', async ({ openApp }) => {
  const { bob } = await createActiveCall();
  const page = await openApp(bob, '/', MEDIA_PERMISSIONS);
  await getButton(page, 'Join').click();
  await waitUntilConnected(page);
  await page.context().setOffline(true);
  await expect(getCallScreen(page)).toContainText("You're offline.");
  await getButton(page, 'Hang up').click();
  await expect(page.getByTestId('call-status')).toBeHidden();
});
