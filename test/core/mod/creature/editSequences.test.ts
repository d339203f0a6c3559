import { pick } from 'es-toolkit';
import {
    array,
    assert,
    boolean,
    constant,
    constantFrom,
    integer,
    nat,
    oneof,
    property,
    record,
    tuple,
} from 'fast-check';

import { buildBaseModel } from '@/core/catalog/mobs/buildBaseModel';
import { BODY_PLANS } from '@/core/catalog/mobs/creaturePlans';
import { MOB_BASES } from '@/core/catalog/mobs/mobBases';
import { applyBodyEdit } from '@/core/mod/creature/applyBodyEdit';
import { listValidParentIds } from '@/core/mod/creature/attachPart';
import { mirrorGeometry } from '@/core/model/mirrorGeometry';
import { modelSchema, PART_TYPES } from '@/core/model/modelSchema';
import { findPart } from '@/core/model/partTree';
import { TRANSPARENT } from '@/core/paint/color';
import { listUvFaults } from '@/test/core/model/listUvFaults';

import { createTestBody, getBodyPart, listFaceColors, readFace } from './testBody';

const createVectorArbitrary = (min, max) => tuple(...Array(3).fill(integer({ min, max })));

const artArbitrary = oneof(constantFrom(...Object.values(BODY_PLANS)), constantFrom(...Object.values(MOB_BASES)));
const stepArbitrary = record({
    partIndex: nat(),
    edit: oneof(
        record({ type: constant('add'), partType: constantFrom(...PART_TYPES) }),
        record({ type: constant('resize'), size: createVectorArbitrary(1, 32) }),
        record({ type: constant('move'), offset: createVectorArbitrary(-150, 150) }),
        record({ type: constant('rotate'), rotation: createVectorArbitrary(-180, 180) }),
        record({ type: constant('attach'), parentIndex: nat() }),
        record({ type: constant('delete'), keepsChildren: boolean() }),
        constant({ type: 'togglePair' }),
        constant({ type: 'copy' }),
    ),
});

/** Resolves the step's indices to parts of `body`. A refused edit returns `body`. */
function applyStep(body, { partIndex, edit }) {
    const { parts } = body.model;
    const selectedPartId = parts[partIndex % parts.length]?.id ?? null;
    const parentIds = selectedPartId === null ? [null] : [...listValidParentIds(parts, selectedPartId), null];
    const result = applyBodyEdit(
        { body, selectedPartId },
        { ...edit, parentId: parentIds[edit.parentIndex % parentIds.length] },
    );
    return 'state' in result ? result.state.body : body;
}

/** Calls `checkEdit(body, previousBody)` after each edit of seeded random sequences. */
function assertAfterEachEdit(checkEdit) {
    const sequenceProperty = property(artArbitrary, array(stepArbitrary, { minLength: 15 }), (art, steps) => {
        let previousBody = createTestBody(buildBaseModel(art).parts);
        for (const step of steps) {
            const body = applyStep(previousBody, step);
            checkEdit(body, previousBody);
            previousBody = body;
        }
    });
    assert(sequenceProperty, { seed: 1, numRuns: 20 });
}

/** The plane of a pair can be anywhere along x, so x is left out. */
function describeGeometry(geometry) {
    return JSON.stringify({ ...pick(geometry, ['size', 'rotation']), yz: geometry.origin.slice(1) });
}

it('keeps the model valid for the schema', () => {
    assertAfterEachEdit(({ model }) => expect(modelSchema.safeParse(model).error).toBeUndefined());
});

it('keeps the UV regions apart', () => {
    assertAfterEachEdit(({ model }) => expect(listUvFaults(model)).toEqual([]));
});

it('keeps each pair in step', () => {
    assertAfterEachEdit((body) => {
        const pairedParts = body.model.parts.filter(({ mirrorPartId }) => mirrorPartId !== null);

        expect(pairedParts.map((part) => describeGeometry(getBodyPart(body, part.mirrorPartId)))).toEqual(
            pairedParts.map((part) => describeGeometry(mirrorGeometry(part))),
        );
    });
});

it('keeps the colour of each plain face', () => {
    assertAfterEachEdit((body, previousBody) => {
        // An added box, `box<number>`, is shaded, so shrinking it can drop a shade.
        const keptParts = body.model.parts.filter(
            ({ id }) => !/^box\d/.test(id) && findPart(previousBody.model.parts, id),
        );

        expect(keptParts.map(({ id }) => listFaceColors(body, id))).toEqual(
            keptParts.map(({ id }) => listFaceColors(previousBody, id)),
        );
    });
});

it('leaves no box transparent', () => {
    assertAfterEachEdit((body) => {
        expect(body.model.parts.filter(({ id }) => readFace(body, id, 'front').flat().includes(TRANSPARENT))).toEqual(
            [],
        );
    });
});
