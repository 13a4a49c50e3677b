import type { Scenario } from '../scenario';

export const progressScenario: Scenario = {};
