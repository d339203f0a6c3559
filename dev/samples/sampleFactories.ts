import { createAllBasesSample, createZombieSample } from './mobSamples';
import type { SampleMod } from './sampleMod';

/** The sample mods, by the file name that `npm run export:samples` gives them. */
export const SAMPLE_FACTORIES: Record<string, () => SampleMod> = {
    zombie: createZombieSample,
    'all-bases': createAllBasesSample,
};
