let queueTail: Promise<unknown> = Promise.resolve();

/** Runs memory-intensive tasks, such as decoding an upload, one at a time per instance. */
export function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = queueTail.then(task);
  queueTail = Promise.allSettled([result]).then(() => undefined);
  return result;
}
