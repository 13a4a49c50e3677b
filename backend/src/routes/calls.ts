import {
  acceptCallEndpoint,
  callHeartbeatEndpoint,
  endCallEndpoint,
  startCallEndpoint,
} from '@carrel/common/api/calls';
import { defineRoute } from '../http/route';
import { endCall } from '../models/callClosure';
import { acceptCall, recordHeartbeat, startCall } from '../models/callSignalling';
import { scheduleCallExpiry } from '../tasks/expireCall';

export const callRoutes = [
  defineRoute(startCallEndpoint, async ({ context, caller, input }) => {
    const { call, isNew } = await startCall(context, caller.userId, input);
    if (isNew) await scheduleCallExpiry(context, call);
    return { callId: call.id };
  }),
  defineRoute(acceptCallEndpoint, ({ context, caller, input }) =>
    acceptCall(context, caller.userId, input.callId),
  ),
  defineRoute(endCallEndpoint, ({ context, caller, input }) =>
    endCall(context, caller.userId, input.callId),
  ),
  defineRoute(callHeartbeatEndpoint, ({ context, caller, input }) =>
    recordHeartbeat(context, caller.userId, input.callId),
  ),
];
