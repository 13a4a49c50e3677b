import type { Message } from '@carrel/common/entities/message';
import type { Profile } from '@carrel/common/entities/profile';
import { convertTimestamps } from '@carrel/common/timestamps';
import { initializeApp } from 'firebase-admin/app';
import { runWith } from 'firebase-functions/v1';
import { onInit } from 'firebase-functions/v2/core';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { onTaskDispatched } from 'firebase-functions/v2/tasks';
import type { BackendDependencies } from './context';
import { createContext, runQueuedJob, runScheduledJobs } from './dispatch';
import { FEATURES } from './features';
import { createApi } from './http/api';
import { handleDeletedAuthUser } from './models/deletion';
import { countMessage } from './tasks/countMessage';
import type { QueuedJob } from './tasks/jobs';
import { redactErrors } from './utils/logError';
import { memoize } from './utils/memoize';

interface FunctionsOptions {
  secretNames: string[];
  /** Called when an instance starts, because secrets are not available while the CLI discovers functions. */
  createDependencies: () => BackendDependencies;
}

export function createFunctions({ secretNames, createDependencies }: FunctionsOptions) {
  initializeApp();
  const getDependencies = memoize(createDependencies);
  // Outside the handlers, so that the runtime logs the message that names an invalid setting.
  onInit(getDependencies);
  const getContext = () => createContext(getDependencies(), new Date());
  const workerOptions = {
    secrets: secretNames,
    memory: '512MiB',
    concurrency: 40,
    maxInstances: 50,
    timeoutSeconds: 120,
  } as const;

  return {
    api: onRequest(
      { ...workerOptions, memory: '2GiB', timeoutSeconds: 300, invoker: 'public' },
      createApi(
        FEATURES.flatMap((feature) => feature.routes ?? []),
        getContext,
      ),
    ),

    runJob: onTaskDispatched<QueuedJob>(
      {
        ...workerOptions,
        retryConfig: { maxAttempts: 16, minBackoffSeconds: 1, maxBackoffSeconds: 3600 },
      },
      ({ data: job }) => redactErrors(job.name, () => runQueuedJob(getContext(), job)),
    ),

    runSchedule: onSchedule(
      { ...workerOptions, schedule: 'every 5 minutes', timeoutSeconds: 280, maxInstances: 1 },
      () => redactErrors('runSchedule', () => runScheduledJobs(getContext())),
    ),

    // Auth triggers exist only in the first-generation API.
    onAuthUserDeleted: runWith({ secrets: secretNames, failurePolicy: true })
      .auth.user()
      .onDelete(({ uid }) =>
        redactErrors('onAuthUserDeleted', () => handleDeletedAuthUser(getContext(), uid)),
      ),

    onMessageCreated: onDocumentCreated(
      {
        ...workerOptions,
        document: 'connections/{connectionId}/messages/{messageId}',
        retry: true,
      },
      async ({ data }) => {
        if (!data) return;
        const message = convertTimestamps(data.data()) as Message;
        await redactErrors('onMessageCreated', () => countMessage(getContext(), message));
      },
    ),

    onProfileWritten: onDocumentWritten(
      { ...workerOptions, document: 'profiles/{userId}', retry: true },
      ({ data, params }) =>
        redactErrors('onProfileWritten', () =>
          getContext().emitEvent('profileWritten', {
            userId: params.userId,
            before: convertTimestamps(data?.before.data()) as Profile | undefined,
            after: convertTimestamps(data?.after.data()) as Profile | undefined,
          }),
        ),
    ),
  };
}
