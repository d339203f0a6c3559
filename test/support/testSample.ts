import { buildAddon } from '@/core/compiler/buildAddon';
import { createCompilerInput, createSampleMod } from '@/dev/samples/sampleMod';

/** Builds a mod in the namespace `test_000000` from the elements that `createElements(editContext)` returns. */
export function createTestSample(createElements, modOverrides = {}) {
    return createSampleMod('Test Mod', (mod, context) => {
        Object.assign(mod, { exportedNamespace: 'test_000000', elements: createElements(context) }, modOverrides);
    });
}

/** Returns the `.mcaddon` bytes of `sample`. */
export async function buildSampleAddon(sample) {
    const { bytes } = await buildAddon(await createCompilerInput(sample));
    return bytes;
}
