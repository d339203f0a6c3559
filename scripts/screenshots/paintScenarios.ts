import type { Scenario } from './scenario';

export const PAINT_SCENARIOS: Scenario[] = [];
