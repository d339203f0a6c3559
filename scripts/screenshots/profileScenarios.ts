import type { Scenario } from './scenario';

export const PROFILE_SCENARIOS: Scenario[] = [];
