import { MOB_BASES } from '@/core/catalog/mobs/mobBases';
import { applyBodyEdit } from '@/core/mod/creature/applyBodyEdit';
import { calculatePosedCenter } from '@/core/model/partSpace';
import { applyBodyEdits } from '@/dev/samples/creatureSamples';
import { createTestLimb, createTestPart } from '@/test/core/model/createTestPart';

import { createBaseBody, createTestBody, getBodyPart } from './testBody';

const SINGLE_BOX = createTestBody([createTestPart()]);
const FIGURE = createTestBody([
    createTestPart(),
    createTestLimb('head', 'head', [-2, 8, -2], { size: [4, 4, 4] }),
    createTestLimb('horn', 'other', [-1, 12, -1], { parentId: 'head' }),
    createTestLimb('arm_right', 'arm', [-6, 2, -1], { mirrorPartId: 'arm_left' }),
    createTestLimb('arm_left', 'arm', [4, 2, -1], { mirrorPartId: 'arm_right' }),
]);

const listPartIds = (body) => body.model.parts.map(({ id }) => id);

describe('add', () => {
    it('puts a head on top of an upright body', () => {
        const body = applyBodyEdits(SINGLE_BOX, 'body', [{ type: 'add', partType: 'head' }]);

        expect(getBodyPart(body, 'box1')).toMatchObject({ parentId: 'body', size: [6, 6, 6], origin: [-3, 8, -3] });
    });

    it('adds legs as a mirrored pair under the body', () => {
        const body = applyBodyEdits(SINGLE_BOX, 'body', [{ type: 'add', partType: 'leg' }]);

        expect(body.model.parts.slice(1)).toMatchObject([
            { id: 'box1', mirrorPartId: 'box1_copy1', origin: [-4, -6, -1.5] },
            { id: 'box1_copy1', mirrorPartId: 'box1', origin: [1, -6, -1.5] },
        ]);
    });

    it('extends a tail with a second one', () => {
        const body = applyBodyEdits(SINGLE_BOX, 'body', Array(2).fill({ type: 'add', partType: 'tail' }));

        expect(getBodyPart(body, 'box2').parentId).toBe('box1');
    });

    it('gives an empty body a root', () => {
        const body = applyBodyEdits(createTestBody([]), null, [{ type: 'add', partType: 'body' }]);

        expect(body.model.parts).toMatchObject([{ parentId: null, origin: [-4, 0, -4] }]);
    });
});

describe('move', () => {
    it('moves children with their parent', () => {
        const body = applyBodyEdits(FIGURE, 'head', [{ type: 'move', offset: [1, 2, 3] }]);

        expect(getBodyPart(body, 'horn').origin).toEqual([0, 14, 2]);
    });

    it('moves the mirror part the opposite way along x', () => {
        const body = applyBodyEdits(FIGURE, 'arm_right', [{ type: 'move', offset: [-1, 2, 3] }]);

        expect(getBodyPart(body, 'arm_left').origin).toEqual([5, 4, 2]);
    });

    it('is refused when it takes a child past 256 pixels', () => {
        const result = applyBodyEdit({ body: FIGURE, selectedPartId: 'body' }, { type: 'move', offset: [0, 250, 0] });

        expect(result).toEqual({ exceededLimit: 'distance' });
    });
});

describe('rotate', () => {
    it('reflects the rotation onto the mirror part', () => {
        const body = applyBodyEdits(FIGURE, 'arm_right', [{ type: 'rotate', rotation: [15, 30, 45] }]);

        expect(getBodyPart(body, 'arm_left').rotation).toEqual([15, -30, -45]);
    });
});

describe('resize', () => {
    it('grows a part away from its parent', () => {
        const body = applyBodyEdits(FIGURE, 'head', [{ type: 'resize', size: [6, 7, 4] }]);

        expect(getBodyPart(body, 'head').origin).toEqual([-3, 8, -2]);
    });

    it('keeps a child on the face that moves', () => {
        const body = applyBodyEdits(FIGURE, 'head', [{ type: 'resize', size: [6, 7, 4] }]);

        expect(getBodyPart(body, 'horn').origin).toEqual([-1, 15, -1]);
    });
});

describe('attach', () => {
    it('attaches both halves of a pair', () => {
        const body = applyBodyEdits(FIGURE, 'arm_right', [{ type: 'attach', parentId: 'head' }]);

        expect(getBodyPart(body, 'arm_left').parentId).toBe('head');
    });

    it('keeps a part in position under a rotated parent', () => {
        const rotatedBody = applyBodyEdits(FIGURE, 'arm_right', [{ type: 'rotate', rotation: [90, 0, 0] }]);

        const body = applyBodyEdits(rotatedBody, 'horn', [{ type: 'attach', parentId: 'arm_right' }]);

        expect(calculatePosedCenter(body.model.parts, 'horn')).toEqual([
            expect.closeTo(0),
            expect.closeTo(15),
            expect.closeTo(0),
        ]);
    });

    it('rejects a descendant as the parent', () => {
        expect(() => applyBodyEdits(FIGURE, 'body', [{ type: 'attach', parentId: 'horn' }])).toThrow('got horn');
    });
});

describe('togglePair', () => {
    it('moves a centred part aside to make room for its reflection', () => {
        const body = applyBodyEdits(FIGURE, 'head', [{ type: 'togglePair' }]);

        expect(getBodyPart(body, 'head').origin).toEqual([-4, 8, -2]);
        expect(getBodyPart(body, 'head_copy1').origin).toEqual([0, 8, -2]);
    });

    it('mirrors the children too', () => {
        const body = applyBodyEdits(FIGURE, 'head', [{ type: 'togglePair' }]);

        expect(getBodyPart(body, 'horn_copy1')).toMatchObject({ parentId: 'head_copy1', mirrorPartId: 'horn' });
    });

    it('links the unlinked halves again without adding a part', () => {
        const body = applyBodyEdits(FIGURE, 'arm_right', [{ type: 'togglePair' }, { type: 'togglePair' }]);

        expect(body.model).toEqual(FIGURE.model);
    });

    it('links the children of the unlinked halves again', () => {
        const body = applyBodyEdits(FIGURE, 'head', Array(3).fill({ type: 'togglePair' }));

        expect(getBodyPart(body, 'horn').mirrorPartId).toBe('horn_copy1');
    });

    it('lets the halves of a pair move separately', () => {
        const body = applyBodyEdits(FIGURE, 'arm_right', [{ type: 'togglePair' }, { type: 'move', offset: [0, 5, 0] }]);

        expect(getBodyPart(body, 'arm_left').origin).toEqual([4, 2, -1]);
    });
});

describe('copy', () => {
    it('copies the children too', () => {
        const body = applyBodyEdits(FIGURE, 'head', [{ type: 'copy' }]);

        expect(getBodyPart(body, 'horn_copy1').parentId).toBe('head_copy1');
    });

    it('puts the copy of a pair behind it', () => {
        const body = applyBodyEdits(FIGURE, 'arm_right', [{ type: 'copy' }]);

        expect(body.model.parts.slice(-2)).toMatchObject([{ origin: [-6, 2, 2] }, { origin: [4, 2, 2] }]);
    });

    it('gives the dragon a head on each side in two steps', () => {
        const { parts } = applyBodyEdits(createBaseBody(MOB_BASES.dragon), 'head', [
            { type: 'copy' },
            { type: 'copy' },
        ]).model;

        expect(calculatePosedCenter(parts, 'head_copy1')[0]).toBeCloseTo(-10, 0);
        expect(calculatePosedCenter(parts, 'head_copy2')[0]).toBeCloseTo(10, 0);
    });

    it('is refused when the result has more than 64 parts', () => {
        const body = applyBodyEdits(FIGURE, 'head', Array(29).fill({ type: 'copy' }));

        expect(applyBodyEdit({ body, selectedPartId: 'head' }, { type: 'copy' })).toEqual({
            exceededLimit: 'partCount',
        });
    });
});

describe('delete', () => {
    it('deletes the children with their parent', () => {
        const body = applyBodyEdits(FIGURE, 'head', [{ type: 'delete', keepsChildren: false }]);

        expect(listPartIds(body)).toEqual(['body', 'arm_right', 'arm_left']);
    });

    it('attaches kept children to their grandparent', () => {
        const body = applyBodyEdits(FIGURE, 'head', [{ type: 'delete', keepsChildren: true }]);

        expect(getBodyPart(body, 'horn').parentId).toBe('body');
    });

    it('deletes both halves of a pair', () => {
        const body = applyBodyEdits(FIGURE, 'arm_left', [{ type: 'delete', keepsChildren: false }]);

        expect(listPartIds(body)).toEqual(['body', 'head', 'horn']);
    });
});
