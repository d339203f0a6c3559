import { registerItemHandlers } from './items/registerItemHandlers';
import { modData } from './mod_data.js';
import { startClock } from './startClock';

// The top level runs before the world exists, so it may only subscribe, schedule and register.
registerItemHandlers(modData);
if (modData.clockObjective !== null) startClock(modData.clockObjective);
