import { buildAddon } from '@/core/compiler/buildAddon';
import { createPaintedMob } from '@/dev/samples/createPaintedMob';
import { createCompilerInput } from '@/dev/samples/sampleMod';
import { createStructuresSample } from '@/dev/samples/structureSamples';
import { createTestSample } from '@/test/support/testSample';

const sample = createTestSample((context) => [createPaintedMob('fox', context), createPaintedMob('cat', context)]);

it('reports progress before each element and before zipping', async () => {
    const onProgress = jest.fn();

    await buildAddon(await createCompilerInput(sample), onProgress);

    expect(onProgress.mock.calls).toEqual([[0], [0.25], [0.5]]);
});

it('reports progress while it zips a large add-on', async () => {
    const onProgress = jest.fn();

    await buildAddon(await createCompilerInput(createStructuresSample()), onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(expect.closeTo(1, 2));
});

it('waits for the progress listener', async () => {
    const onProgress = jest.fn().mockRejectedValue(new Error('listener failed'));

    await expect(buildAddon(await createCompilerInput(sample), onProgress)).rejects.toThrow('listener failed');
});
