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
    const wasOverdue = await closeCallIfOverdue(context, call);
    if (!wasOverdue) await scheduleCallExpiry(context, call);
  },
};

export function scheduleCallExpiry(context: BackendContext, call: Call): Promise<void> {
  return enqueueJob(context, expireCallJob, { callId: call.id }, getCallDeadline(call));
}
