import type { BackendContext, BackendDependencies } from './context';
import { FEATURES } from './features';
import type { QueuedJob } from './tasks/jobs';

/** Unlike Promise.all, waits for every operation: work left running after a reply is throttled. */
async function waitForAll(operations: Promise<void>[]): Promise<void> {
  await Promise.allSettled(operations);
  await Promise.all(operations);
}

export function createContext(dependencies: BackendDependencies, now: Date): BackendContext {
  const context: BackendContext = {
    ...dependencies,
    now,
    emitEvent: (name, payload) =>
      waitForAll(FEATURES.map(async (feature) => feature.receivers?.[name]?.(context, payload))),
  };
  return context;
}

export async function runQueuedJob(context: BackendContext, { name, payload }: QueuedJob) {
  const jobs = FEATURES.flatMap((feature) => feature.jobs ?? []);
  const job = jobs.find((candidate) => candidate.name === name);
  if (!job) throw new Error(`No job is registered with name "${name}".`);
  await job.run(context, payload);
}

export function runScheduledJobs(context: BackendContext): Promise<void> {
  const scheduledJobs = FEATURES.flatMap((feature) => feature.scheduledJobs ?? []);
  return waitForAll(scheduledJobs.map((runJob) => runJob(context)));
}
