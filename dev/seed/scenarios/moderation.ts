import type { Scenario } from '../scenario';

export const moderationScenario: Scenario = {};
