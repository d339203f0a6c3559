import type { ModBundle } from '@/core/backup/backupFormat';

import { CREATURE_SAMPLES } from './creatureSamples';
import { ITEM_SAMPLES } from './itemSamples';
import { MECHANIC_SAMPLES } from './mechanicSamples';
import { MOB_SAMPLES } from './mobSamples';
import { STRUCTURE_SAMPLES } from './structureSamples';

/** The sample mods, by the file name that `npm run export:samples` gives them. */
export const SAMPLE_FACTORIES: Record<string, () => ModBundle> = {
    ...MOB_SAMPLES,
    ...CREATURE_SAMPLES,
    ...ITEM_SAMPLES,
    ...MECHANIC_SAMPLES,
    ...STRUCTURE_SAMPLES,
};
