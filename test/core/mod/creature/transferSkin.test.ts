import { BODY_PLANS } from '@/core/catalog/mobs/creaturePlans';
import { MOB_BASES } from '@/core/catalog/mobs/mobBases';
import { applyBodyEdits } from '@/dev/samples/creatureSamples';
import { createTestPart } from '@/test/core/model/createTestPart';

import { createBaseBody, createTestBody, listFaceColors, readFace } from './testBody';

const DRAGON = createBaseBody(MOB_BASES.dragon);
const TWO_BOXES = createTestBody([
    createTestPart({ id: 'first', size: [4, 4, 4] }),
    createTestPart({ id: 'second', parentId: 'first', size: [4, 4, 4], origin: [-4, 4, -4] }),
]);

it('keeps the colour of each face of a widened box', () => {
    const body = applyBodyEdits(TWO_BOXES, 'first', [{ type: 'resize', size: [8, 4, 4] }]);

    expect(listFaceColors(body, 'first')).toEqual(['#010100', '#010200', '#010300', '#010400', '#010500', '#010600']);
});

it('leaves the paint of the other box unchanged', () => {
    const body = applyBodyEdits(TWO_BOXES, 'first', [{ type: 'resize', size: [8, 4, 4] }]);

    expect(listFaceColors(body, 'second')).toEqual(['#020100', '#020200', '#020300', '#020400', '#020500', '#020600']);
});

it('grows the skin for a 32×32×32 box', () => {
    const { skin } = applyBodyEdits(TWO_BOXES, 'first', [
        { type: 'add', partType: 'other' },
        { type: 'resize', size: [32, 32, 32] },
    ]);

    expect([skin.width, skin.height]).toEqual([128, 128]);
});

it('loses no detail when a box shrinks and grows back', () => {
    const body = applyBodyEdits(DRAGON, 'head', [
        { type: 'resize', size: [1, 7, 7] },
        { type: 'resize', size: [8, 7, 7] },
    ]);

    expect(readFace(body, 'head', 'front')).toEqual(readFace(DRAGON, 'head', 'front'));
});

it('gives the child of a copy the paint of its original', () => {
    const body = applyBodyEdits(DRAGON, 'head', [{ type: 'copy' }]);

    expect(readFace(body, 'snout_copy1', 'front')).toEqual(readFace(DRAGON, 'snout', 'front'));
});

it.each([
    ['front', 'front'],
    ['top', 'top'],
    ['right', 'left'],
])('reflects the %s face onto the %s face of the mirror part', (faceName, mirrorFaceName) => {
    const body = applyBodyEdits(DRAGON, 'head', [{ type: 'togglePair' }]);

    expect(readFace(body, 'head_copy1', mirrorFaceName)).toEqual(
        readFace(DRAGON, 'head', faceName).map((row) => row.reverse()),
    );
});

it('gives a new box the colour of its parent', () => {
    const body = applyBodyEdits(createBaseBody(BODY_PLANS.bird), 'beak', [{ type: 'add', partType: 'other' }]);

    expect(listFaceColors(body, 'box1').join()).toContain('#ffb52e');
});

it('gives a new box a colour when its parent is transparent', () => {
    const erasedBody = createTestBody([createTestPart()]);
    erasedBody.skin.pixels.fill(0);

    const body = applyBodyEdits(erasedBody, 'body', [{ type: 'add', partType: 'body' }]);

    expect(listFaceColors(body, 'box1').join()).toContain('#8b5ce0');
});

it('makes no new skin for a move', () => {
    expect(applyBodyEdits(DRAGON, 'head', [{ type: 'move', offset: [1, 0, 0] }]).skin).toBe(DRAGON.skin);
});
