import { findCall } from '@carrel/backend/models/calls';
import { acceptCallEndpoint, startCallEndpoint } from '@carrel/common/api/calls';
import type { Call, CallMode } from '@carrel/common/entities/call';
import { createChat } from './chats';
import type { Member } from './members';

export async function getCall(callId: string) {
  return (await findCall(callId)) as Call;
}

export async function startCall(caller: Member, connectionId: string, mode: CallMode = 'voice') {
  return (await caller.call(startCallEndpoint, { connectionId, mode })).callId;
}

/** `alice` is calling `bob`. */
export async function createRingingCall() {
  const chat = await createChat();
  return { ...chat, callId: await startCall(chat.alice, chat.connectionId) };
}

export async function createActiveCall() {
  const ringingCall = await createRingingCall();
  await ringingCall.bob.call(acceptCallEndpoint, { callId: ringingCall.callId });
  return ringingCall;
}
