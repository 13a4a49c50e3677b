import {
  acceptCallEndpoint,
  callHeartbeatEndpoint,
  endCallEndpoint,
} from '@carrel/common/api/calls';
import { startCall } from '../calls';
import type { Participants } from './participants';

/** Leaves an ended call and a missed call. */
export async function exerciseCalls({ student, professor, connectionId }: Participants) {
  const callId = await startCall(student, connectionId, 'video');
  await professor.call(acceptCallEndpoint, { callId });
  await student.call(callHeartbeatEndpoint, { callId });
  await student.call(endCallEndpoint, { callId });
  await professor.call(endCallEndpoint, { callId: await startCall(professor, connectionId) });
}
