import { addMilliseconds, HOUR_MS } from '@carrel/common/duration';
import type { Call } from '@carrel/common/entities/call';
import { beforeEach, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import type { CallTransport } from '../../frontend/src/types/callTransport';
import { writeDocument } from './support/fakeFirestore';
import { ALICE, BOB, CONNECTION_ID, writeChat } from './support/fixtures';
import { openChat, pressControl, renderMemberApp } from './support/renderApp';

const callTransport: CallTransport = {
  joinRoom: () => ({ setMuted() {}, setCameraOn() {}, leave() {} }),
  RemoteVideo: () => null,
};

function writeIncomingCall() {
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
  };
  writeDocument(`calls/${call.id}`, call);
}

beforeEach(() => writeChat());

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
