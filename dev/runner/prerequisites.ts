import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { LOOPBACK_HOST, type StackAddresses } from '../addresses';

const PREREQUISITES = { java: 'Java 17 or newer', firebase: 'The Firebase CLI' };

export function findExecutable(command: string): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return directories.map((directory) => path.join(directory, command)).find(existsSync);
}

export function assertPrerequisites(): void {
  for (const [command, name] of Object.entries(PREREQUISITES)) {
    if (!findExecutable(command))
      throw new Error(`${name} is required, but "${command}" is not on PATH. See README.md.`);
  }
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

export async function findBusyPort({ ports }: StackAddresses): Promise<number | undefined> {
  for (const port of Object.values(ports)) {
    if (!(await isPortFree(port))) return port;
  }
  return undefined;
}
