import { getCallDeadline, isCallOpen, type Call } from '@carrel/common/entities/call';
import type { BackendContext } from '../context';
import { closeCallIfOverdue } from '../models/callClosure';
import { findCall } from '../models/calls';
import { enqueueJob, type Job } from './jobs';

/** Closes a missed or abandoned call. It follows a deadline that has been extended. */
export const expireCallJob: Job<{ callId: string }> = {
  name: 'expireCall',
  async run(context, { callId }) {
    const call = await findCall(callId);
    if (!call || !isCallOpen(call)) return;
    await closeCallIfOverdue(context, call);
    // An answer at the last moment can extend the deadline between the two reads.
    const latestCall = await findCall(callId);
    if (latestCall && isCallOpen(latestCall)) await scheduleCallExpiry(context, latestCall);
  },
};

export function scheduleCallExpiry(context: BackendContext, call: Call): Promise<void> {
  return enqueueJob(context, expireCallJob, { callId: call.id }, getCallDeadline(call));
}
