import type { Scenario } from '../scenario';

export const openingsScenario: Scenario = {};
