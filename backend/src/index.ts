import { parseSettings } from '@carrel/common/settings';
import { createModelClient } from './ai/modelClient';
import { createFunctions } from './app';
import { createSmtpMailer } from './notifications/mailer';
import { backendSettingsSchema, modelSettingsSchema, SECRET_NAMES } from './settings';
import { cloudTasksQueue } from './tasks/cloudTasksQueue';

/** @public The Firebase CLI deploys each export as a function. */
export const { api, runJob, runSchedule, onAuthUserDeleted, onMessageCreated, onProfileWritten } =
  createFunctions({
    secretNames: SECRET_NAMES,
    createDependencies() {
      const settings = parseSettings(backendSettingsSchema, process.env);
      return {
        settings,
        model: createModelClient(parseSettings(modelSettingsSchema, process.env)),
        mailer: createSmtpMailer(settings),
        jobQueue: cloudTasksQueue,
      };
    },
  });
