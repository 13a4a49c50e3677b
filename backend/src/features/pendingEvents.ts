import { redeliverDueEvents, redeliverEventJob } from '../tasks/redeliverEvents';
import type { Feature } from './feature';

export const pendingEventsFeature: Feature = {
  jobs: [redeliverEventJob],
  scheduledJobs: [redeliverDueEvents],
};
