import { spawn, type SpawnOptions } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { OFFLINE_ENVIRONMENT } from './environment';

const START_TIMEOUT_MS = 180_000;

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export type ManagedProcess = ReturnType<typeof startProcess>;

export function startProcess(command: string, commandArguments: string[], options: SpawnOptions) {
  // A separate process group keeps the terminal's Ctrl-C away: a second SIGINT makes Firebase skip its export.
  const child = spawn(command, commandArguments, {
    ...options,
    detached: true,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...options.env },
  });
  const exited = new Promise<void>((resolve) => child.once('exit', () => resolve()));
  return {
    exited,
    hasExited: () => child.exitCode !== null || child.signalCode !== null,
    async stop() {
      if (!child.killed) child.kill('SIGINT');
      await exited;
    },
  };
}

/** Resolves to false if the process exits or the timeout passes before `url` answers. */
export async function waitForUrl(url: string, server: ManagedProcess): Promise<boolean> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline && !server.hasExited()) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return true;
    await sleep(250);
  }
  return false;
}
