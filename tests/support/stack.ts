import express from 'express';
import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { getStackAddresses, LOOPBACK_HOST, type StackAddresses } from '../../dev/addresses';
import { ROOT_DIRECTORY } from '../../dev/runner/childProcess';
import { startEmulators } from '../../dev/runner/emulators';
import { OFFLINE_ENVIRONMENT } from '../../dev/runner/environment';
import { startMailInbox } from '../../dev/runner/mailInbox';
import { assertPrerequisites, findBusyPort } from '../../dev/runner/prerequisites';

const EMULATOR_LOG_PATH = path.join(ROOT_DIRECTORY, '.local/test-emulators.log');

/** Picks free ports below the ephemeral range, so that tests can run beside `npm run dev`. */
export async function findFreeAddresses(): Promise<StackAddresses> {
  const addresses = getStackAddresses(20_000 + 20 * randomInt(600));
  return (await findBusyPort(addresses)) ? findFreeAddresses() : addresses;
}

interface TestStackOptions {
  addresses?: StackAddresses;
  functionsEntry?: string;
  variables?: Record<string, string>;
}

/** Child processes find the stack through CARREL_APP_PORT. */
export async function startTestStack(options: TestStackOptions = {}) {
  assertPrerequisites();
  const addresses = options.addresses ?? (await findFreeAddresses());
  process.env.CARREL_APP_PORT = String(addresses.ports.app);
  startMailInbox(addresses);
  return {
    addresses,
    emulators: await startEmulators({ ...options, addresses, logPath: EMULATOR_LOG_PATH }),
  };
}

export function serveWebBuild(buildDirectory: string, { ports }: StackAddresses) {
  const root = path.resolve(ROOT_DIRECTORY, buildDirectory);
  return express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(ports.app, LOOPBACK_HOST);
}

/** Runs a package's binary and resolves to whether it succeeded. */
export async function runTool(
  command: string,
  commandArguments: string[],
  { directory = 'tests', isQuiet = false, variables = {} } = {},
) {
  const child = spawn(command, commandArguments, {
    cwd: path.join(ROOT_DIRECTORY, directory),
    stdio: ['ignore', isQuiet ? 'ignore' : 'inherit', 'inherit'],
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1', ...variables },
  });
  const [exitCode] = await once(child, 'exit');
  return exitCode === 0;
}

export async function runBuildTool(
  command: string,
  commandArguments: string[],
  options: { directory: string; variables?: object },
) {
  if (!(await runTool(command, commandArguments, { ...options, isQuiet: true }))) {
    throw new Error(
      `Command "${command} ${commandArguments.join(' ')}" failed in ${options.directory}.`,
    );
  }
}

export function exportDevApp() {
  return runBuildTool('expo', ['export', '--platform', 'web'], { directory: 'dev' });
}
