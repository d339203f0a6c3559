import { BACKUP_SCENARIOS } from './backupScenarios';
import { CHECK_SCENARIOS } from './checkScenarios';
import { CREATURE_SCENARIOS } from './creatureScenarios';
import { EXAMPLE_SCENARIOS } from './exampleScenarios';
import { GUIDE_SCENARIOS } from './guideScenarios';
import { ITEM_SCENARIOS } from './itemScenarios';
import { MECHANIC_SCENARIOS } from './mechanicScenarios';
import { MOB_SCENARIOS } from './mobScenarios';
import { MOD_SCENARIOS } from './modScenarios';
import { PAINT_SCENARIOS } from './paintScenarios';
import { PLAY_SCENARIOS } from './playScenarios';
import { PROFILE_SCENARIOS } from './profileScenarios';
import { RECIPE_SCENARIOS } from './recipeScenarios';
import { STRUCTURE_SCENARIOS } from './structureScenarios';

export const SCENARIOS = [
    ...MOD_SCENARIOS,
    ...MOB_SCENARIOS,
    ...CHECK_SCENARIOS,
    ...PLAY_SCENARIOS,
    ...EXAMPLE_SCENARIOS,
    ...PAINT_SCENARIOS,
    ...CREATURE_SCENARIOS,
    ...ITEM_SCENARIOS,
    ...RECIPE_SCENARIOS,
    ...MECHANIC_SCENARIOS,
    ...STRUCTURE_SCENARIOS,
    ...GUIDE_SCENARIOS,
    ...PROFILE_SCENARIOS,
    ...BACKUP_SCENARIOS,
];
