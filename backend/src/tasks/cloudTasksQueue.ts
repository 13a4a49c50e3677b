import type { JobQueue } from './jobs';

/** Dispatches to the `runJob` function through Cloud Tasks. */
export const cloudTasksQueue: JobQueue = {
  async enqueue(job, runAt) {
    const { getFunctions } = await import('firebase-admin/functions');
    await getFunctions()
      .taskQueue('runJob')
      .enqueue(job, runAt && { scheduleTime: runAt });
  },
};
