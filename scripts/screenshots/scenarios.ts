import { MOB_SCENARIOS } from './mobScenarios';
import { MOD_SCENARIOS } from './modScenarios';
import { PLAY_SCENARIOS } from './playScenarios';

export const SCENARIOS = [...MOD_SCENARIOS, ...MOB_SCENARIOS, ...PLAY_SCENARIOS];
