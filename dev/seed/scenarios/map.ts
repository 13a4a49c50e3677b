import type { Scenario } from '../scenario';

export const mapScenario: Scenario = {};
