import { PNG } from 'pngjs';

import { createBitmap } from '@/core/paint/bitmap';
import { packColor } from '@/core/paint/color';
import { buildItemAddon, createTestItem } from '@/test/support/itemFixtures';
import { readAddon } from '@/test/support/readAddon';
import { buildSampleAddon, createTestSample } from '@/test/support/testSample';

function createRedBitmap(width, height) {
    const bitmap = createBitmap(width, height);
    bitmap.pixels.fill(packColor(255, 0, 0));
    return bitmap;
}

async function compileWornHelmet(createOverrides) {
    const sample = createTestSample((context) => [createTestItem('helmet', context, createOverrides(context))]);
    const { resourcePack } = readAddon(await buildSampleAddon(sample));
    return PNG.sync.read(Buffer.from(resourcePack.readBytes('textures/test_000000/armor/helmet.png')));
}

function readPixel({ data, width }, x, y) {
    const offset = 4 * (y * width + x);
    return [...data.subarray(offset, offset + 4)];
}

describe('armour', () => {
    it('shows on its wearer through an attachable', async () => {
        const { resourcePack } = readAddon(await buildItemAddon('boots'));

        expect(
            resourcePack.readJson('attachables/test_000000_boots.json')['minecraft:attachable'].description,
        ).toMatchObject({
            identifier: 'test_000000:boots',
            geometry: { default: 'geometry.humanoid.armor.boots' },
            textures: { default: 'textures/test_000000/armor/boots' },
        });
    });

    it('follows the body of a player through a second attachable', async () => {
        const { resourcePack } = readAddon(await buildItemAddon('boots'));

        expect(
            resourcePack.readJson('attachables/test_000000_boots.player.json')['minecraft:attachable'].description,
        ).toMatchObject({
            item: { 'test_000000:boots': "query.is_owner_identifier_any('minecraft:player')" },
            geometry: { default: 'geometry.player.armor.boots' },
            animations: { offset: 'animation.armor.boots.offset' },
            scripts: { animate: ['offset'] },
        });
    });

    it('takes the colour of its worn texture from its icon', async () => {
        const png = await compileWornHelmet(({ addTexture }) => ({ texture: addTexture(createRedBitmap(16, 16)) }));

        expect(readPixel(png, 9, 9)).toEqual([255, 0, 0, 255]);
    });

    it('leaves the face open in a derived helmet', async () => {
        const png = await compileWornHelmet(() => ({}));

        expect(readPixel(png, 12, 13)).toEqual([0, 0, 0, 0]);
    });

    it('exports a painted worn texture instead of the derived one', async () => {
        const png = await compileWornHelmet(({ addTexture }) => ({ wornTexture: addTexture(createRedBitmap(64, 32)) }));

        expect(readPixel(png, 12, 13)).toEqual([255, 0, 0, 255]);
    });
});
