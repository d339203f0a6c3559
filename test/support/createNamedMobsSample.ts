import { createPaintedMob } from '@/dev/samples/createPaintedMob';
import { createSampleMod } from '@/dev/samples/sampleMod';

/** Builds a mod that has never been exported, with one painted wolf for each of `mobNames`. */
export function createNamedMobsSample(modName, mobNames) {
    return createSampleMod(modName, (mod, context) => {
        mod.behaviorPackUuid = 'abc123de-0000-4000-8000-000000000000';
        mod.elements = mobNames.map((displayName) => createPaintedMob('wolf', context, { displayName }));
    });
}
