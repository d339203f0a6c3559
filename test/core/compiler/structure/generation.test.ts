import { createTestStructure } from '@/test/support/createTestStructure';
import { readAddon } from '@/test/support/readAddon';
import { buildSampleAddon, createTestSample } from '@/test/support/testSample';

async function compileHut(fields = {}) {
    const sample = createTestSample(() => [createTestStructure(['### #.# #D#'], fields)]);
    return readAddon(await buildSampleAddon(sample)).behaviorPack;
}

it('writes no world generation files by default', async () => {
    expect((await compileHut()).paths.filter((path) => path.startsWith('worldgen/'))).toEqual([]);
});

it('spaces a rare structure 48 chunks apart', async () => {
    const pack = await compileHut({ generatesNaturally: true, generationRarity: 'rare' });

    const { placement } = pack.readJson('worldgen/structure_sets/test_000000_hut.json')['minecraft:structure_set'];

    expect(placement).toMatchObject({ spacing: 48, separation: 12 });
});

it('generates only in the chosen biome', async () => {
    const pack = await compileHut({ generatesNaturally: true, generationBiomes: ['badlands'] });

    const jigsaw = pack.readJson('worldgen/structures/test_000000_hut.json')['minecraft:jigsaw'];

    expect(jigsaw.biome_filters).toEqual([{ any_of: [{ test: 'has_biome_tag', operator: '==', value: 'mesa' }] }]);
});
