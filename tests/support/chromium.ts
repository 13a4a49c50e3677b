import { findExecutable } from '../../dev/runner/prerequisites';

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome'].map(findExecutable).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is required, but it is not on PATH and CHROMIUM_PATH is not set.');
  return executablePath;
}

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    // Firestore's web client requests an image from Google after a transport error.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    '--use-fake-device-for-media-stream',
    '--disable-quic',
    '--disable-gpu',
  ],
};

export const PHONE_VIEWPORT = { width: 390, height: 844 };
