import { createModelClient } from '@carrel/backend/ai/modelClient';
import { createFunctions } from '@carrel/backend/app';
import type { BackendDependencies } from '@carrel/backend/context';
import { createContext, runScheduledJobs } from '@carrel/backend/dispatch';
import { createSmtpMailer } from '@carrel/backend/notifications/mailer';
import { backendSettingsSchema, modelSettingsSchema } from '@carrel/backend/settings';
import { positionSchema } from '@carrel/common/rules/grid';
import { parseSettings } from '@carrel/common/settings';
import { onRequest } from 'firebase-functions/v2/https';
import { MemoryPushChannel } from '../MemoryPushChannel';
import { standInModel } from '../model/standInModel';
import { getDeveloperPositionReference } from '../seed/developerPosition';
import { timerJobQueue } from './timerJobQueue';

function createDependencies(): BackendDependencies {
  const settings = parseSettings(backendSettingsSchema, process.env);
  return {
    settings,
    model: process.env.MODEL_URL
      ? createModelClient(parseSettings(modelSettingsSchema, process.env))
      : standInModel,
    mailer: createSmtpMailer(settings),
    jobQueue: timerJobQueue,
    pushChannel: new MemoryPushChannel(),
  };
}

export const { api, runJob, onAuthUserDeleted, onMessageCreated, onProfileWritten } =
  createFunctions({
    secretNames: [],
    createDependencies,
  });

/** The emulator never fires scheduled functions, so the runner calls this one over HTTP. */
export const runSchedule = onRequest(async (_request, response) => {
  await runScheduledJobs(createContext(createDependencies(), new Date()));
  response.status(204).end();
});

/** Called by the dev MapView, so that the seeded people gather near the developer. */
export const setDeveloperPosition = onRequest({ cors: true }, async ({ query }, response) => {
  const position = positionSchema.safeParse({ lat: Number(query.lat), lng: Number(query.lng) });
  if (position.success) await getDeveloperPositionReference().set(position.data);
  response.status(position.success ? 204 : 400).end();
});
