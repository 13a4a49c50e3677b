import { closeCallIfOverdue, endCall } from '@carrel/backend/models/callClosure';
import { queryCallsOf } from '@carrel/backend/models/calls';
import { readQuery } from '@carrel/backend/models/database';
import { suspendAccount } from '@carrel/backend/models/suspension';
import { exportDataEndpoint, requestDeletionEndpoint } from '@carrel/common/api/accounts';
import { blockUserEndpoint } from '@carrel/common/api/blocks';
import {
  acceptCallEndpoint,
  callHeartbeatEndpoint,
  endCallEndpoint,
} from '@carrel/common/api/calls';
import { requestConnectionEndpoint } from '@carrel/common/api/connections';
import { addMilliseconds, DAY_MS, MINUTE_MS, SECOND_MS } from '@carrel/common/duration';
import { HEARTBEAT_INTERVAL_MS, HEARTBEAT_TIMEOUT_MS } from '@carrel/common/entities/call';
import { PURGE_DELAY_DAYS } from '@carrel/common/limits';
import { describe, expect, test, vi } from 'vitest';
import { backend } from '../support/backend';
import { createActiveCall, createRingingCall, getCall, startCall } from '../support/calls';
import { connectMembers, createChat, listMessages, listNoticeKinds } from '../support/chats';
import { createMember, type Member } from '../support/members';

const EXPECTED_RING_TIMEOUT_MS = 30 * SECOND_MS;

async function getCallState(callId: string) {
  return (await getCall(callId)).state;
}

async function listCallMessages(connectionId: string) {
  return (await listMessages(connectionId)).filter(({ kind }) => kind === 'call');
}

async function runJobsAfter(milliseconds: number) {
  backend.advanceTime(milliseconds);
  await backend.runDueJobs();
}

async function sendHeartbeats(callId: string, members: Member[], durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += HEARTBEAT_INTERVAL_MS) {
    await runJobsAfter(HEARTBEAT_INTERVAL_MS);
    for (const member of members) await member.call(callHeartbeatEndpoint, { callId });
  }
}

describe('starting', () => {
  test("the callee's push names the caller by pseudonym", async () => {
    const { alice, bob } = await createRingingCall();
    expect(backend.pushChannel.sentPushes.at(-1)).toMatchObject({
      userId: bob.userId,
      body: `${alice.pseudonym} is calling.`,
    });
  });

  test('each call has a new 192-bit room name', async () => {
    const { alice, connectionId, callId } = await createRingingCall();
    await alice.call(endCallEndpoint, { callId });
    const { roomName } = await getCall(await startCall(alice, connectionId));
    expect(roomName).toMatch(/^[0-9a-f]{48}$/);
    expect(roomName).not.toBe((await getCall(callId)).roomName);
  });

  test('a pending connection cannot be called', async () => {
    const [alice, bob] = await Promise.all([createMember(), createMember()]);
    const { connectionId } = await alice.call(requestConnectionEndpoint, { userId: bob.userId });
    await expect(startCall(alice, connectionId)).rejects.toMatchObject({
      code: 'connection_inactive',
    });
  });

  test('two people who call each other at once get one active call', async () => {
    const { alice, bob, connectionId } = await createChat();
    const callIds = await Promise.all([
      startCall(alice, connectionId),
      startCall(bob, connectionId),
    ]);
    expect(callIds[0]).toBe(callIds[1]);
    expect(await readQuery(queryCallsOf(alice.userId))).toMatchObject([{ state: 'active' }]);
  });

  test('a repeated start returns the ringing call', async () => {
    const { alice, connectionId, callId } = await createRingingCall();
    expect(await startCall(alice, connectionId)).toBe(callId);
    expect(await getCallState(callId)).toBe('ringing');
  });

  test('a start that is repeated after a queue failure still times out', async () => {
    const { alice, connectionId } = await createChat();
    vi.spyOn(backend.dependencies.jobQueue, 'enqueue').mockRejectedValueOnce(
      new Error('Queue unavailable.'),
    );
    await expect(startCall(alice, connectionId)).rejects.toMatchObject({ code: 'internal' });
    const callId = await startCall(alice, connectionId);
    await runJobsAfter(EXPECTED_RING_TIMEOUT_MS);
    expect(await getCallState(callId)).toBe('missed');
  });

  test('a person in a call is busy', async () => {
    const { bob } = await createActiveCall();
    const carol = await createMember();
    await expect(startCall(carol, await connectMembers(carol, bob))).rejects.toMatchObject({
      code: 'partner_busy',
    });
  });

  test('a person in a call cannot start another', async () => {
    const { bob } = await createActiveCall();
    const connectionId = await connectMembers(await createMember(), bob);
    await expect(startCall(bob, connectionId)).rejects.toMatchObject({ code: 'already_in_call' });
  });

  test('one of two simultaneous callers to the same person gets the busy error', async () => {
    const { alice, bob, connectionId } = await createChat();
    const carol = await createMember();
    const otherConnectionId = await connectMembers(carol, bob);
    const results = await Promise.allSettled([
      startCall(alice, connectionId),
      startCall(carol, otherConnectionId),
    ]);
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'partner_busy' } },
    ]);
  });

  test('an overdue call whose job has not run is closed by the next call', async () => {
    const { bob, connectionId, callId } = await createRingingCall();
    backend.advanceTime(EXPECTED_RING_TIMEOUT_MS);
    expect(await getCallState(await startCall(bob, connectionId))).toBe('ringing');
    expect(await getCallState(callId)).toBe('missed');
  });
});

describe('ringing', () => {
  test('accepting makes the call active', async () => {
    const { callId } = await createActiveCall();
    expect(await getCall(callId)).toMatchObject({ state: 'active', answeredAt: expect.any(Date) });
  });

  test('the caller cannot answer their own call', async () => {
    const { alice, callId } = await createRingingCall();
    await alice.call(acceptCallEndpoint, { callId });
    expect(await getCallState(callId)).toBe('ringing');
  });

  test('declining posts a system message', async () => {
    const { bob, connectionId, callId } = await createRingingCall();
    await bob.call(endCallEndpoint, { callId });
    expect(await getCallState(callId)).toBe('declined');
    expect(await listCallMessages(connectionId)).toMatchObject([{ body: 'callDeclined' }]);
  });

  test('cancelling gives the callee a missed-call notice', async () => {
    const { alice, bob, callId } = await createRingingCall();
    await alice.call(endCallEndpoint, { callId });
    expect(await listNoticeKinds(bob)).toContain('callMissed');
  });

  test('a call is missed at 30 s without any request from either app', async () => {
    const { connectionId, callId } = await createRingingCall();
    await runJobsAfter(EXPECTED_RING_TIMEOUT_MS);
    const call = await getCall(callId);
    expect(call).toMatchObject({
      state: 'missed',
      endedAt: addMilliseconds(call.startedAt, EXPECTED_RING_TIMEOUT_MS),
    });
    expect(await listCallMessages(connectionId)).toMatchObject([{ body: 'callMissed' }]);
  });

  test('a late accept is refused before the job has run', async () => {
    const { bob, callId } = await createRingingCall();
    backend.advanceTime(EXPECTED_RING_TIMEOUT_MS);
    await expect(bob.call(acceptCallEndpoint, { callId })).rejects.toMatchObject({
      code: 'call_closed',
    });
    expect(await getCallState(callId)).toBe('missed');
  });

  test('a timeout that races with an answer leaves the call active', async () => {
    const { bob, callId } = await createRingingCall();
    const staleCall = await getCall(callId);
    await bob.call(acceptCallEndpoint, { callId });
    backend.advanceTime(EXPECTED_RING_TIMEOUT_MS);
    await closeCallIfOverdue(backend.getContext(), staleCall);
    expect(await getCallState(callId)).toBe('active');
  });

  test('a cancelled call cannot be accepted', async () => {
    const { alice, bob, callId } = await createRingingCall();
    await alice.call(endCallEndpoint, { callId });
    await expect(bob.call(acceptCallEndpoint, { callId })).rejects.toMatchObject({
      code: 'call_closed',
    });
  });

  test('heartbeats do not extend the ring timeout', async () => {
    const { alice, bob, callId } = await createRingingCall();
    for (const member of [alice, bob]) await member.call(callHeartbeatEndpoint, { callId });
    await runJobsAfter(EXPECTED_RING_TIMEOUT_MS);
    expect(await getCallState(callId)).toBe('missed');
  });
});

describe('ending', () => {
  test('hanging up posts the duration', async () => {
    const { alice, connectionId, callId } = await createActiveCall();
    const now = addMilliseconds((await getCall(callId)).answeredAt as Date, 42 * SECOND_MS);
    await endCall({ ...backend.getContext(), now }, alice.userId, callId);
    expect(await listCallMessages(connectionId)).toMatchObject([
      { body: 'callEnded', durationSeconds: 42 },
    ]);
  });

  test('simultaneous hang-ups emit callCompleted once', async () => {
    const { alice, bob, callId } = await createActiveCall();
    const context = { ...backend.getContext(), emitEvent: vi.fn() };
    await Promise.all([alice, bob].map(({ userId }) => endCall(context, userId, callId)));
    expect(context.emitEvent).toHaveBeenCalledExactlyOnceWith('callCompleted', {
      callId,
      memberIds: expect.arrayContaining([alice.userId, bob.userId]),
    });
  });

  test.each(['alice', 'bob'] as const)(
    'an unanswered call that %s ends is not completed',
    async (name) => {
      const ringingCall = await createRingingCall();
      const context = { ...backend.getContext(), emitEvent: vi.fn() };
      await endCall(context, ringingCall[name].userId, ringingCall.callId);
      expect(context.emitEvent).not.toHaveBeenCalledWith('callCompleted', expect.anything());
    },
  );

  test('heartbeats from both members keep a call active', async () => {
    const { alice, bob, callId } = await createActiveCall();
    await sendHeartbeats(callId, [alice, bob], 4 * MINUTE_MS);
    expect(await getCallState(callId)).toBe('active');
  });

  test('a call ends when one member stops sending heartbeats', async () => {
    const { alice, callId } = await createActiveCall();
    await sendHeartbeats(callId, [alice], HEARTBEAT_TIMEOUT_MS);
    expect(await getCallState(callId)).toBe('ended');
  });

  test('a call that both members abandon ends by itself, without counting the timeout', async () => {
    const { connectionId } = await createActiveCall();
    await runJobsAfter(EXPECTED_RING_TIMEOUT_MS);
    await runJobsAfter(HEARTBEAT_TIMEOUT_MS);
    expect(await listCallMessages(connectionId)).toMatchObject([
      { body: 'callEnded', durationSeconds: 0 },
    ]);
  });

  test('a block ends an active call at once', async () => {
    const { alice, bob, callId } = await createActiveCall();
    await bob.call(blockUserEndpoint, { userId: alice.userId });
    expect(await getCallState(callId)).toBe('ended');
  });

  test('a block stops a ringing call without a missed-call notice', async () => {
    const { alice, bob, callId } = await createRingingCall();
    await bob.call(blockUserEndpoint, { userId: alice.userId });
    expect(await getCallState(callId)).toBe('missed');
    expect(await listNoticeKinds(bob)).toEqual([]);
  });

  test('a ban ends an active call at once', async () => {
    const { alice, callId } = await createActiveCall();
    await suspendAccount(backend.getContext(), alice.userId, { status: 'banned' });
    expect(await getCallState(callId)).toBe('ended');
  });
});

describe('privacy', () => {
  test.each([acceptCallEndpoint, endCallEndpoint, callHeartbeatEndpoint])(
    "$path does not find other people's calls",
    async (endpoint) => {
      const [{ callId }, outsider] = await Promise.all([createRingingCall(), createMember()]);
      await expect(outsider.call(endpoint, { callId })).rejects.toMatchObject({
        code: 'not_found',
      });
    },
  );

  test('the export lists calls without the room name or the partner', async () => {
    const { bob } = await createRingingCall();
    expect((await bob.call(exportDataEndpoint, {})).calls).toEqual([
      {
        direction: 'incoming',
        mode: 'voice',
        state: 'ringing',
        startedAt: expect.any(String),
        answeredAt: null,
        endedAt: null,
      },
    ]);
  });

  test("the purge removes a person's calls", async () => {
    const { alice, bob } = await createActiveCall();
    await alice.call(requestDeletionEndpoint, { isConfirmed: true });
    backend.advanceTime(PURGE_DELAY_DAYS * DAY_MS);
    await backend.runSchedule();
    expect(await readQuery(queryCallsOf(bob.userId))).toEqual([]);
  });
});
