import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { onRequest } from 'firebase-functions/v2/https';
import { onTaskDispatched } from 'firebase-functions/v2/tasks';
import { setTimeout as sleep } from 'node:timers/promises';
import * as devFunctions from '../../dev/functions';
import { claimCrash } from './crashPlan';

let invocationCount = 0;

/**
 * Runs `handler`. If the test has requested a crash, the worker kills itself after the crash's delay
 * or when `handler` finishes, whichever is first, so the invocation is never acknowledged.
 */
async function runWithCrash(functionName: string, workId: string, handler: () => unknown) {
  // A worker's first invocation spends any short delay on connecting to Firestore.
  const delayMs = invocationCount++ === 0 ? null : claimCrash(functionName, workId);
  if (delayMs === null) return handler();
  await Promise.race([handler(), sleep(delayMs)]);
  process.kill(process.pid, 'SIGKILL');
}

export const { api, onProfileWritten } = devFunctions;

export const onMessageCreated = onDocumentCreated(
  'connections/{connectionId}/messages/{messageId}',
  (event) =>
    runWithCrash('onMessageCreated', event.data.ref.path, () =>
      devFunctions.onMessageCreated.run(event),
    ),
);

export const runJob = onTaskDispatched(
  { retryConfig: { maxAttempts: 16, minBackoffSeconds: 1 } },
  (request) => runWithCrash('runJob', request.data.name, () => devFunctions.runJob.run(request)),
);

/** Stands in for Eventarc's redelivery, because the emulator ignores a trigger's `retry` option. */
export const redeliverMessage = onRequest(async ({ query }, response) => {
  const data = await getFirestore().doc(query.documentPath).get();
  await devFunctions.onMessageCreated.run({ data });
  response.status(204).end();
});
