import { cloudTasksQueue } from '@carrel/backend/tasks/cloudTasksQueue';
import type { JobQueue } from '@carrel/backend/tasks/jobs';

/** The tasks emulator ignores a job's start time, so this queue holds the job in a timer. */
export const timerJobQueue: JobQueue = {
  async enqueue(job, runAt) {
    if (!runAt) return cloudTasksQueue.enqueue(job);
    setTimeout(
      () => void cloudTasksQueue.enqueue(job).catch(console.error),
      runAt.getTime() - Date.now(),
    );
  },
};
