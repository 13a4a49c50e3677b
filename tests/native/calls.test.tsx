import { acceptCallEndpoint } from '@carrel/common/api/calls';
import { addMilliseconds, HOUR_MS } from '@carrel/common/duration';
import type { Call } from '@carrel/common/entities/call';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import type { CallTransport } from '../../frontend/src/types/callTransport';
import { mockEndpoint } from './support/fakeApiClient';
import { writeDocument } from './support/fakeFirestore';
import { ALICE, BOB, CONNECTION_ID, writeChat } from './support/fixtures';
import { openChat, pressControl, renderMemberApp } from './support/renderApp';

jest.mock('../../frontend/src/services/mediaPermissions', () => ({
  requestMicrophoneAccess: async () => true,
  requestCameraAccess: async () => true,
}));

const room = { setMuted: jest.fn(), setCameraOn: jest.fn(), leave: jest.fn() };
const callTransport: CallTransport = {
  joinRoom: () => room,
  LocalVideo: () => null,
  RemoteVideo: () => null,
};

function writeIncomingCall(overrides: Partial<Call> = {}) {
  const deadline = addMilliseconds(new Date(), HOUR_MS);
  const call: Call = {
    id: 'call',
    connectionId: CONNECTION_ID,
    callerId: BOB.userId,
    memberIds: [ALICE.userId, BOB.userId],
    mode: 'video',
    state: 'ringing',
    roomName: 'room',
    startedAt: new Date(),
    answeredAt: null,
    endedAt: null,
    deadlines: { [ALICE.userId]: deadline, [BOB.userId]: deadline },
    expiresAt: deadline,
    ...overrides,
  };
  writeDocument(`calls/${call.id}`, call);
}

/** Joins an active call with the chat open below it. */
async function joinCallFromChat() {
  mockEndpoint(acceptCallEndpoint, () => ({}));
  renderMemberApp({ callTransport });
  await openChat();
  act(() => writeIncomingCall({ state: 'active', answeredAt: new Date() }));
  await pressControl('Join');
  await screen.findByRole('switch', { name: 'Mute' });
}

beforeEach(() => {
  room.leave.mockClear();
  writeChat();
});

test('with no CallTransport, the call button says that calls are not set up', async () => {
  renderMemberApp();
  await openChat();
  await pressControl('Call');
  expect(await screen.findByText('Calls are not set up in this build.')).toBeOnTheScreen();
});

test('with a CallTransport, the call button offers voice and video', async () => {
  renderMemberApp({ callTransport });
  await openChat();
  await pressControl('Call');
  expect(await screen.findAllByRole('button', { name: /^(Voice|Video) call$/ })).toHaveLength(2);
});

test('an incoming call opens the ringing screen', async () => {
  writeIncomingCall();
  renderMemberApp({ callTransport });
  expect(await screen.findByText(/Incoming call/)).toBeOnTheScreen();
});

test('a call stays in its room when it is minimised and expanded again', async () => {
  await joinCallFromChat();
  await pressControl('Minimise');
  await pressControl(/^Call in progress/);
  await screen.findByRole('switch', { name: 'Mute' });
  expect(room.leave).not.toHaveBeenCalled();
});

test('a minimised call can be ended from its bar', async () => {
  await joinCallFromChat();
  await pressControl('Minimise');
  await pressControl('Hang up');
  expect(room.leave).toHaveBeenCalledTimes(1);
});

test('a minimised call sends no picture', async () => {
  writeChat({ revealedAt: new Date() });
  await joinCallFromChat();
  await pressControl('Camera', 'switch');
  await screen.findByRole('switch', { name: 'Camera', checked: true });
  await pressControl('Minimise');
  expect(room.setCameraOn).toHaveBeenLastCalledWith(false);
});

test('the reveal animation waits until the call is minimised', async () => {
  await joinCallFromChat();
  act(() => writeChat({ revealedAt: new Date() }));
  expect(screen.queryByText('Nice to meet you')).toBeNull();
  await pressControl('Minimise');
  expect(await screen.findByText('Nice to meet you')).toBeOnTheScreen();
});
