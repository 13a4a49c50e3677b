import type { Scenario } from '../scenario';

export const callsScenario: Scenario = {};
