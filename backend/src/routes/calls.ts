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
    const call = await startCall(context, caller.userId, input);
    // Also for an existing call, in case the request that created it failed to enqueue the job.
    await scheduleCallExpiry(context, call);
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
