const cleanups: (() => unknown)[] = [];
let isShuttingDown = false;

/** Cleanups run in reverse order of registration, on exit, error and Ctrl-C alike. */
export function registerCleanup(cleanup: () => unknown): void {
  cleanups.unshift(cleanup);
}

async function shutDown(exitCode: number): Promise<void> {
  if (isShuttingDown) return;
  isShuttingDown = true;
  for (const cleanup of [...cleanups]) await cleanup();
  process.exit(exitCode);
}

/** Runs a command's `main`, which returns the exit code. An error is printed as one line. */
export function runCommand(main: () => Promise<number>, interruptExitCode: number): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => void shutDown(interruptExitCode));
  void main().then(shutDown, (error: unknown) => {
    if (!isShuttingDown) console.error(error instanceof Error ? error.message : error);
    return shutDown(1);
  });
}
