import { buildBaseModel } from '@/core/catalog/mobs/buildBaseModel';
import { MOB_BASES } from '@/core/catalog/mobs/mobBases';
import { listFaces } from '@/core/model/faces';
import { createBitmap } from '@/core/paint/bitmap';
import { createBlankBitmap, listRegions } from '@/core/paint/editor/regions';
import { isHumanoidModel } from '@/core/paint/import/playerSkin';

import { createTestPart } from '../../model/createTestPart';
import { findPixels, WHITE } from '../testBitmaps';

const SIZE = { width: 64, height: 64 };
const HUMANOIDS = Object.entries(MOB_BASES)
    .map(([baseId, base]) => ({ baseId, model: buildBaseModel(base) }))
    .filter(({ model }) => isHumanoidModel(model));

function getFrontRect(model, partId) {
    return listFaces(model.parts.find(({ id }) => id === partId)).find(({ name }) => name === 'front').rect;
}

it.each(HUMANOIDS)('mirrors the right arm of $baseId to its left arm', ({ model }) => {
    expect(listRegions(SIZE, model)).toContainEqual({
        rect: getFrontRect(model, 'arm_right'),
        mirrorRect: getFrontRect(model, 'arm_left'),
    });
});

it('makes only the faces of a blank skin white', () => {
    const model = { parts: [createTestPart()], textureWidth: 64, textureHeight: 64 };

    expect(findPixels(createBlankBitmap(SIZE, model), WHITE)).toHaveLength(384);
});

it('makes a blank picture transparent', () => {
    expect(createBlankBitmap(SIZE, null)).toEqual(createBitmap(64, 64));
});
