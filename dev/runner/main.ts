import { SECOND_MS } from '@carrel/common/duration';
import { initializeApp } from 'firebase-admin/app';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getStackAddresses, LOOPBACK_HOST } from '../addresses';
import { startSimulation } from '../seed/simulation';
import { ROOT_DIRECTORY, startProcess, waitForUrl } from './childProcess';
import { DEV_FUNCTIONS_ENTRY, startEmulators } from './emulators';
import { configureAdminSdk } from './environment';
import { startMailInbox } from './mailInbox';
import { assertPrerequisites, findBusyPort } from './prerequisites';
import { registerCleanup, runCommand } from './shutdown';

const SCHEDULE_INTERVAL_MS = 30 * SECOND_MS;

function startExpo(port: number, isLan: boolean) {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = startProcess(
    process.execPath,
    [
      '--dns-result-order=ipv4first',
      expoCli,
      'start',
      '--port',
      String(port),
      isLan ? '--lan' : '--localhost',
    ],
    { cwd: path.join(ROOT_DIRECTORY, 'dev'), stdio: ['ignore', 'inherit', 'inherit'] },
  );
  registerCleanup(() => expo.stop());
  return expo;
}

async function runDevStack(): Promise<number> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '8100' },
      lan: { type: 'boolean', default: false },
    },
  });
  const addresses = getStackAddresses(Number(values.port));
  assertPrerequisites();
  const busyPort = await findBusyPort(addresses);
  if (busyPort)
    throw new Error(
      `Port ${busyPort} is in use. Free it, or choose others with "npm run dev -- --port 8200".`,
    );

  console.log('Starting the emulators…');
  const stateDirectory = path.join(ROOT_DIRECTORY, '.local', addresses.projectId);
  const logPath = path.join(stateDirectory, 'emulators.log');
  const { MODEL_URL, MODEL_API_KEY, CHAT_MODEL, EMBEDDING_MODEL, MINIMUM_AGE } = process.env;
  startMailInbox(addresses);
  const emulators = await startEmulators({
    addresses,
    logPath,
    functionsEntry: DEV_FUNCTIONS_ENTRY,
    variables: { MODEL_URL, MODEL_API_KEY, CHAT_MODEL, EMBEDDING_MODEL, MINIMUM_AGE },
    listenHost: values.lan ? '0.0.0.0' : LOOPBACK_HOST,
    dataDirectory: path.join(stateDirectory, 'data'),
    isWatching: true,
  });

  const expo = startExpo(addresses.ports.app, values.lan);
  configureAdminSdk(addresses);
  initializeApp({ projectId: addresses.projectId });
  await startSimulation(addresses);
  const scheduleTimer = setInterval(
    () => void fetch(`${addresses.functionsUrl}/runSchedule`).catch(console.error),
    SCHEDULE_INTERVAL_MS,
  );
  registerCleanup(() => clearInterval(scheduleTimer));

  if (!(await waitForUrl(`${addresses.appUrl}/status`, expo)))
    throw new Error('Expo did not start.');
  console.log(`
Carrel is running. Press Ctrl-C to stop; the data is kept.
  App     ${addresses.appUrl}
  Mail    ${addresses.inboxUrl}
  API     ${addresses.apiUrl}
  Log     ${path.relative(ROOT_DIRECTORY, logPath)}
  Logins  dev/README.md
`);
  await Promise.race([emulators.exited, expo.exited]);
  throw new Error(`A server stopped unexpectedly. See ${logPath}.`);
}

runCommand(runDevStack, 0);
