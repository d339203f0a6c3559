import type { Scenario } from './scenario';

export const STRUCTURE_SCENARIOS: Scenario[] = [];
