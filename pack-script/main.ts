import { registerItemHandlers } from './items/registerItemHandlers';
import { modData } from './mod_data.js';
import { registerActions } from './registerActions';
import { registerTriggers } from './registerTriggers';
import { startClock } from './startClock';

// The top level runs before the world exists, so it may only subscribe, schedule and register.
registerItemHandlers(modData);
registerTriggers(modData);
registerActions(modData.namespace);
if (modData.clockObjective !== null) startClock(modData.clockObjective);
