const SERVICE_NAMES = [
  'app',
  'functions',
  'auth',
  'firestore',
  'inbox',
  'smtp',
  'firestoreWebsocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;

export const LOOPBACK_HOST = '127.0.0.1';

export type StackAddresses = ReturnType<typeof getStackAddresses>;

/** A stack uses consecutive ports from the app's, so the app can derive them all from its own URL. */
export function getStackAddresses(appPort: number, host = LOOPBACK_HOST) {
  const ports = Object.fromEntries(
    SERVICE_NAMES.map((name, index) => [name, appPort + index]),
  ) as Record<(typeof SERVICE_NAMES)[number], number>;
  // The Firebase CLI allows one running emulator suite per project id.
  const projectId = `demo-carrel-${appPort}`;
  return {
    ports,
    projectId,
    appUrl: `http://${host}:${ports.app}`,
    inboxUrl: `http://${host}:${ports.inbox}`,
    functionsUrl: `http://${host}:${ports.functions}/${projectId}/us-central1`,
    apiUrl: `http://${host}:${ports.functions}/${projectId}/us-central1/api`,
    authUrl: `http://${host}:${ports.auth}`,
    firestoreUrl: `http://${host}:${ports.firestore}`,
  };
}
