import { zombieBase } from '@/core/catalog/mobs/bases/zombie';
import { buildBaseModel } from '@/core/catalog/mobs/buildBaseModel';
import { CUBE_MODEL } from '@/core/model/cubeModel';
import { listFaces } from '@/core/model/faces';
import { createBitmap, cropBitmap, setPixel } from '@/core/paint/bitmap';
import { getAlpha, packColor } from '@/core/paint/color';
import { importImage } from '@/core/paint/import/importImage';
import { encodePng } from '@/core/paint/png';

import { createTestPng } from '../createTestPng';
import { BLUE, createSolidBitmap, findPixels, generateBitmap, RED } from '../testBitmaps';

const ITEM_TARGET = { bitmap: createBitmap(16, 16), model: null, allowsPartialAlpha: false };
const CUBE_TARGET = { ...ITEM_TARGET, bitmap: createBitmap(64, 64), model: CUBE_MODEL };
const ZOMBIE_TARGET = { ...CUBE_TARGET, model: buildBaseModel(zombieBase) };

function importBytes(bytes, target = ITEM_TARGET) {
    return importImage({ byteCount: bytes.length, readBytes: async () => bytes }, target);
}

async function importBitmap(bitmap, target = ITEM_TARGET) {
    const result = await importBytes(encodePng(bitmap), target);
    if (result.status === 'refused') throw new Error(`the import was refused: ${result.cause}`);
    return result.candidates[0].bitmap;
}

/** Creates a transparent player skin with the given [x, y, color] pixels. */
function createPlayerSkin(height, ...pixels) {
    const skin = createBitmap(64, height);
    pixels.forEach(([x, y, color]) => setPixel(skin, { x, y }, color));
    return skin;
}

async function importZombieFront(skin, partId) {
    const part = ZOMBIE_TARGET.model.parts.find(({ id }) => id === partId);
    return cropBitmap(
        await importBitmap(skin, ZOMBIE_TARGET),
        listFaces(part).find(({ name }) => name === 'front').rect,
    );
}

describe('a picture', () => {
    it('is shrunk and centred with its proportions', async () => {
        const redPixels = findPixels(await importBitmap(createSolidBitmap(200, 100, RED)), RED);

        expect([redPixels.at(0), redPixels.at(-1)]).toEqual([
            [0, 4],
            [15, 11],
        ]);
    });

    it('is enlarged with sharp edges', async () => {
        const bitmap = await importBitmap(generateBitmap(2, 2, (x) => [RED, BLUE][x]));

        expect(findPixels(bitmap, RED)).toHaveLength(128);
    });

    it.each([
        [false, 200, 255],
        [false, 100, 0],
        [true, 100, 100],
    ])('with allowsPartialAlpha %s turns alpha %d into %d', async (allowsPartialAlpha, alpha, expectedAlpha) => {
        const image = createSolidBitmap(16, 16, packColor(255, 0, 0, alpha));

        const bitmap = await importBitmap(image, { ...ITEM_TARGET, allowsPartialAlpha });

        expect(getAlpha(bitmap.pixels[0])).toBe(expectedAlpha);
    });
});

describe('a skin', () => {
    it('takes an image of its own size unchanged', async () => {
        const bitmap = await importBitmap(createPlayerSkin(64, [5, 40, RED]), CUBE_TARGET);

        expect(findPixels(bitmap, RED)).toEqual([[5, 40]]);
    });

    it('of a 64×64 humanoid offers both layouts', async () => {
        const result = await importBytes(encodePng(createBitmap(64, 64)), ZOMBIE_TARGET);

        expect(result).toMatchObject({ candidates: [{ layout: 'playerSkin' }, { layout: 'texture' }] });
    });

    it.each([
        ['the face', createPlayerSkin(64, [9, 10, RED]), 'head', [1, 2]],
        ['the hat over the face', createPlayerSkin(64, [9, 10, BLUE], [41, 10, RED]), 'head', [1, 2]],
        ['a wide left arm', createPlayerSkin(64, [54, 20, BLUE], [38, 52, RED]), 'arm_left', [2, 0]],
        ['a slim arm, stretched', createPlayerSkin(64, [38, 52, RED]), 'arm_left', [3, 0]],
        ['a legacy right leg, mirrored', createPlayerSkin(32, [4, 20, RED]), 'leg_left', [3, 0]],
    ])('takes %s from a player skin', async (_, skin, partId, expectedPixel) => {
        expect(findPixels(await importZombieFront(skin, partId), RED)).toEqual([expectedPixel]);
    });

    it('ignores the solid hat of a player skin without transparency', async () => {
        const skin = generateBitmap(64, 32, (x) => [RED, BLUE][Math.floor(x / 32)]);

        expect(findPixels(await importZombieFront(skin, 'head'), RED)).toHaveLength(64);
    });
});

describe('a refusal', () => {
    it.each([
        ['an empty file', 'notPng', new Uint8Array(), ITEM_TARGET],
        ['a JPEG', 'notPng', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), ITEM_TARGET],
        ['a truncated header', 'damaged', createTestPng({}).slice(0, 20), ITEM_TARGET],
        ['truncated pixels', 'damaged', createTestPng({}).slice(0, 100), ITEM_TARGET],
        ['2049 rows', 'imageTooLarge', createTestPng({ height: 2049, dataHeight: 1 }), ITEM_TARGET],
        ['a player skin on a cube', 'wrongSkinSize', encodePng(createBitmap(64, 32)), CUBE_TARGET],
        ['13×11 on a zombie', 'wrongHumanoidSize', createTestPng({}), ZOMBIE_TARGET],
    ])('of %s has the cause %s', async (_, cause, bytes, target) => {
        expect(await importBytes(bytes, target)).toMatchObject({ status: 'refused', cause });
    });

    it('of a file over 5 MB comes before reading it', async () => {
        const file = { byteCount: 5 * 2 ** 20 + 1, readBytes: () => Promise.reject(new Error('the file was read')) };

        expect(await importImage(file, ITEM_TARGET)).toMatchObject({ cause: 'fileTooLarge' });
    });
});
