import type { Scenario } from './scenario';

export const MECHANIC_SCENARIOS: Scenario[] = [];
