import { existsSync, mkdirSync, openSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createBundler } from '../../backend/scripts/bundle';
import { LOOPBACK_HOST, type StackAddresses } from '../addresses';
import { ROOT_DIRECTORY, startProcess, waitForUrl, type ManagedProcess } from './childProcess';
import { getBackendVariables } from './environment';
import { registerCleanup } from './shutdown';

export const DEV_FUNCTIONS_ENTRY = path.join(ROOT_DIRECTORY, 'dev/functions/index.ts');

interface EmulatorOptions {
  addresses: StackAddresses;
  logPath: string;
  /** Without it, only Auth and Firestore start. */
  functionsEntry?: string;
  /** Settings for the functions, beyond the local defaults. */
  variables?: Record<string, string | undefined>;
  /** The interface on which Auth, Firestore and the functions listen. */
  listenHost?: string;
  /** Where data is kept between runs. */
  dataDirectory?: string;
  isWatching?: boolean;
}

function writeFirebaseConfig(
  directory: string,
  { addresses: { ports }, functionsEntry, listenHost = LOOPBACK_HOST }: EmulatorOptions,
) {
  const config = {
    firestore: { rules: path.join(ROOT_DIRECTORY, 'firestore.rules') },
    functions: functionsEntry && { source: 'functions' },
    emulators: {
      singleProjectMode: false,
      ui: { enabled: false },
      auth: { host: listenHost, port: ports.auth },
      firestore: {
        host: listenHost,
        port: ports.firestore,
        websocketPort: ports.firestoreWebsocket,
      },
      functions: { host: listenHost, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
    },
  };
  mkdirSync(path.join(directory, 'configstore'), { recursive: true });
  writeFileSync(path.join(directory, 'firebase.json'), JSON.stringify(config));
  // A recent `motd.fetched` stops the CLI from downloading its message of the day.
  writeFileSync(
    path.join(directory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}

async function bundleFunctions(
  entryPath: string,
  outputDirectory: string,
  options: EmulatorOptions,
) {
  const bundler = await createBundler(entryPath, outputDirectory);
  registerCleanup(() => bundler.dispose());
  const variables = {
    METADATA_SERVER_DETECTION: 'none',
    ...getBackendVariables(options.addresses),
    ...options.variables,
  };
  const lines = Object.entries(variables)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${value}`);
  // Without .secret.local, the emulator asks Secret Manager for each declared secret.
  for (const fileName of ['.env.local', '.secret.local']) {
    writeFileSync(path.join(outputDirectory, fileName), lines.join('\n'));
  }
  await bundler.rebuild();
  if (options.isWatching) await bundler.watch();
}

export async function startEmulators(options: EmulatorOptions): Promise<ManagedProcess> {
  const { addresses, functionsEntry, dataDirectory, logPath } = options;
  // The bundle must sit under backend/ to resolve the backend's packages.
  const directory = path.join(ROOT_DIRECTORY, 'backend/build', addresses.projectId);
  registerCleanup(() => rmSync(directory, { recursive: true, force: true }));
  writeFirebaseConfig(directory, options);
  if (functionsEntry)
    await bundleFunctions(functionsEntry, path.join(directory, 'functions'), options);

  const cliArguments = [
    'emulators:start',
    '--project',
    addresses.projectId,
    '--only',
    functionsEntry ? 'auth,firestore,functions' : 'auth,firestore',
  ];
  if (dataDirectory) cliArguments.push('--export-on-exit', dataDirectory);
  if (dataDirectory && existsSync(dataDirectory)) cliArguments.push('--import', dataDirectory);
  mkdirSync(path.dirname(logPath), { recursive: true });
  const logFile = openSync(logPath, 'w');
  const emulators = startProcess('firebase', cliArguments, {
    cwd: directory,
    stdio: ['ignore', logFile, logFile],
    // Without a limit, the emulator starts one worker process per simultaneous request.
    env: { ...process.env, FUNCTIONS_EMULATOR_PARALLEL: '4', XDG_CONFIG_HOME: directory },
  });
  registerCleanup(() => emulators.stop());

  // The CLI reports "ready" even when the functions failed to load, so this waits for the API.
  const isReady = await waitForUrl(
    functionsEntry ? `${addresses.apiUrl}/health` : addresses.authUrl,
    emulators,
  );
  if (!isReady) throw new Error(`The emulators did not start. See ${logPath}.`);
  return emulators;
}
