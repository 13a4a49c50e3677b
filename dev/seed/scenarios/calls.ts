import { getCalls } from '@carrel/backend/models/calls';
import { findConnection } from '@carrel/backend/models/connections';
import {
  acceptCallEndpoint,
  callHeartbeatEndpoint,
  endCallEndpoint,
  startCallEndpoint,
} from '@carrel/common/api/calls';
import { getCallDeadline, type Call } from '@carrel/common/entities/call';
import type { PersonClient } from '../personClient';
import { respondToChanges, type Scenario } from '../scenario';

// Everyone else answers. These two let a developer see the other outcomes.
const DECLINING_USER_ID = 'spanish-peer';
const ABSENT_USER_ID = 'requesting-peer';

async function respondToRinging(person: PersonClient, { id: callId }: Call): Promise<void> {
  if (person.userId === DECLINING_USER_ID) await person.call(endCallEndpoint, { callId });
  else if (person.userId !== ABSENT_USER_ID) await person.call(acceptCallEndpoint, { callId });
}

async function returnMissedCall(person: PersonClient, { connectionId, mode }: Call): Promise<void> {
  const connection = await findConnection(connectionId);
  if (connection?.state === 'active') await person.call(startCallEndpoint, { connectionId, mode });
}

/** Sends one heartbeat for each of the partner's, so the call lasts while the partner stays. */
async function echoHeartbeat(person: PersonClient, call: Call): Promise<void> {
  const isPartnerAhead = Object.entries(call.deadlines).some(
    ([userId, deadline]) => userId !== person.userId && deadline > getCallDeadline(call),
  );
  if (isPartnerAhead) await person.call(callHeartbeatEndpoint, { callId: call.id });
}

export const callsScenario: Scenario = {
  simulate({ findSimulatedPerson }) {
    respondToChanges(getCalls().where('startedAt', '>=', new Date()), async (call) => {
      const [person] = call.memberIds.flatMap((userId) => findSimulatedPerson(userId) ?? []);
      if (!person) return;
      const isCallee = call.callerId !== person.userId;
      if (call.state === 'active') await echoHeartbeat(person, call);
      if (call.state === 'ringing' && isCallee) await respondToRinging(person, call);
      if (call.state === 'missed' && isCallee) await returnMissedCall(person, call);
    });
  },
};
