import { buildAddon } from '@/core/compiler/buildAddon';
import { createPaintedMob } from '@/dev/samples/createPaintedMob';
import { createCompilerInput } from '@/dev/samples/sampleMod';
import { createTestSample } from '@/test/support/testSample';

const sample = createTestSample((context) => [createPaintedMob('fox', context), createPaintedMob('cat', context)]);

it('reports progress before each element and before zipping', async () => {
    const onProgress = jest.fn();

    await buildAddon(await createCompilerInput(sample), onProgress);

    expect(onProgress.mock.calls).toEqual([[0], [0.5], [1]]);
});

it('waits for the progress listener', async () => {
    const onProgress = jest.fn().mockRejectedValue(new Error('listener failed'));

    await expect(buildAddon(await createCompilerInput(sample), onProgress)).rejects.toThrow('listener failed');
});
