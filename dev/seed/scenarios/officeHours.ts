import type { Scenario } from '../scenario';

export const officeHoursScenario: Scenario = {};
