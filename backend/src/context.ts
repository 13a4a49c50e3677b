import type { PushChannel } from '@carrel/common/pushChannel';
import type { AiModel } from './ai/model';
import type { EmitEvent } from './notifications/events';
import type { Mailer } from './notifications/mailer';
import type { BackendSettings } from './settings';
import type { JobQueue } from './tasks/jobs';

/** What an entry point provides. */
export interface BackendDependencies {
  settings: BackendSettings;
  model: AiModel;
  mailer: Mailer;
  jobQueue: JobQueue;
  pushChannel?: PushChannel;
}

/** Passed to every route, job and event receiver. */
export interface BackendContext extends BackendDependencies {
  /** The start of the current invocation. Deadlines compare against it, so tests can set it. */
  now: Date;
  emitEvent: EmitEvent;
}
