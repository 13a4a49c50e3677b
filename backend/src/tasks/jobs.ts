import type { BackendContext } from '../context';

/** Queued work. It is retried when it throws and can run twice, so it must be idempotent. */
export interface Job<Payload = unknown> {
  name: string;
  /** `payload` crosses the queue as JSON. */
  run(context: BackendContext, payload: Payload): Promise<void>;
}

/** Runs every five minutes and handles a bounded batch of whatever is due at `context.now`. */
export type ScheduledJob = (context: BackendContext) => Promise<void>;

export interface QueuedJob {
  name: string;
  payload: unknown;
}

export interface JobQueue {
  enqueue(job: QueuedJob, runAt?: Date): Promise<void>;
}

export function enqueueJob<Payload>(
  context: BackendContext,
  job: Job<Payload>,
  payload: Payload,
  runAt?: Date,
): Promise<void> {
  return context.jobQueue.enqueue({ name: job.name, payload }, runAt);
}
