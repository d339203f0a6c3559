import type { ModBundle } from '@/core/backup/backupFormat';

import { createCreatureSample } from './creatureSamples';
import { createAllItemsSample } from './itemSamples';
import { createAllMechanicsSample } from './mechanicSamples';
import { createAllBasesSample, createZombieSample } from './mobSamples';
import { createStructuresSample } from './structureSamples';

/** The sample mods, by the file name that `npm run export:samples` gives them. */
export const SAMPLE_FACTORIES: Record<string, () => ModBundle> = {
    zombie: createZombieSample,
    'all-bases': createAllBasesSample,
    creature: createCreatureSample,
    'all-items': createAllItemsSample,
    'all-mechanics': createAllMechanicsSample,
    structures: createStructuresSample,
};
