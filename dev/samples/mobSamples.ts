import type { ModBundle } from '@/core/backup/backupFormat';
import { MOB_BASE_IDS } from '@/core/catalog/mobs/mobBases';

import { createPaintedMob } from './createPaintedMob';
import { createSampleMod } from './sampleMod';

export function createZombieSample(): ModBundle {
    return createSampleMod('Zombie', (mod, context) => {
        mod.description = 'One zombie with ten hearts.';
        mod.elements = [createPaintedMob('zombie', context, { healthHearts: 10 })];
    });
}

export function createAllBasesSample(): ModBundle {
    return createSampleMod('All Bases', (mod, context) => {
        mod.description = 'One mob of every base.';
        mod.elements = MOB_BASE_IDS.map((baseId) => createPaintedMob(baseId, context));
    });
}
