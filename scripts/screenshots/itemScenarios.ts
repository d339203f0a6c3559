import type { Scenario } from './scenario';

export const ITEM_SCENARIOS: Scenario[] = [];
