import { checkMod } from '@/core/check/checkMod';
import { listElementNames } from '@/core/mod/identifiers';
import { applyEdit } from '@/core/mod/modEdit';
import { createElementReference } from '@/core/mod/reference';
import { createPaintedMob } from '@/dev/samples/createPaintedMob';
import { createSampleContext } from '@/dev/samples/sampleMod';

import { createTestSample } from '../../support/testSample';

it('reports a mod with no elements', () => {
    const { mod } = createTestSample(() => []);

    expect(checkMod(mod)).toMatchObject([{ severity: 'error', elementId: null, field: 'elements' }]);
});

it('reports a reference to a deleted element', () => {
    const { mod } = createTestSample((context) => [
        createPaintedMob('wolf', context, {
            behavior: 'tameable',
            tameItem: createElementReference(context.generateId()),
        }),
    ]);

    expect(checkMod(mod)).toMatchObject([{ severity: 'error', field: 'tameItem' }]);
});

describe('a duplicate identifier', () => {
    const { mod } = createTestSample((context) => [
        createPaintedMob('wolf', context, { exportedName: 'pet' }),
        createPaintedMob('cat', context, { exportedName: 'pet' }),
    ]);

    it('is an error on the later element', () => {
        expect(checkMod(mod)).toMatchObject([{ severity: 'error', values: { name: 'Cat', otherName: 'Wolf' } }]);
    });

    it('is fixed by deriving a new identifier for the later element', () => {
        const [{ fix }] = checkMod(mod);

        const fixedMod = applyEdit(mod, fix.edit, createSampleContext('fix'), new Date());

        expect(listElementNames(fixedMod)).toEqual(['pet', 'cat']);
    });
});
