import type { Route } from '../http/route';
import type { EventReceivers } from '../notifications/events';
import type { PersonalDataSource } from '../personalData/source';
import type { Job, ScheduledJob } from '../tasks/jobs';

/** Everything that one product area registers with the backend. */
export interface Feature {
  routes?: Route[];
  receivers?: EventReceivers;
  jobs?: Job[];
  scheduledJobs?: ScheduledJob[];
  personalData?: PersonalDataSource[];
}
