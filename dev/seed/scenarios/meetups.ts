import type { Scenario } from '../scenario';

export const meetupsScenario: Scenario = {};
