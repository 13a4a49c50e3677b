import { exportDataEndpoint } from '@carrel/common/api/accounts';
import { defineRoute } from '../http/route';
import { exportAccount } from '../personalData/exportAccount';
import { purgeDueAccounts } from '../personalData/purgeAccounts';
import type { PersonalDataSource } from '../personalData/source';
import type { Feature } from './feature';

/** Export and purge, over the data sources of every other feature. */
export function createDataRightsFeature(sources: PersonalDataSource[]): Feature {
  return {
    routes: [defineRoute(exportDataEndpoint, ({ caller }) => exportAccount(caller, sources))],
    scheduledJobs: [(context) => purgeDueAccounts(context, sources)],
  };
}
