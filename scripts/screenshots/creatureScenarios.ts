import type { Scenario } from './scenario';

export const CREATURE_SCENARIOS: Scenario[] = [];
