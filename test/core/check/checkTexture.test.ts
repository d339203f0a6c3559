import { checkMod } from '@/core/check/checkMod';
import { createBlock } from '@/core/mod/block/blockEdits';
import { createItem } from '@/core/mod/item/itemEdits';
import { applyEdit } from '@/core/mod/modEdit';
import { createBitmap } from '@/core/paint/bitmap';
import { createSampleContext } from '@/dev/samples/sampleMod';
import { createTestItem } from '@/test/support/itemFixtures';
import { createTestSample } from '@/test/support/testSample';

describe.each([
    ['a new item', (context) => createItem('sword', 'flameBlade', context), { severity: 'error', field: 'texture' }],
    ['a new block', (context) => createBlock('grass', context), { severity: 'error', field: 'textures.side' }],
    [
        'a helmet with an erased worn texture',
        (context) => createTestItem('helmet', context, { wornTexture: context.addTexture(createBitmap(64, 32)) }),
        { severity: 'warning', field: 'wornTexture' },
    ],
])('%s', (_subject, createElement, expectedProblem) => {
    const { mod } = createTestSample((context) => [createElement(context)]);

    it('has a problem at its texture field', () => {
        expect(checkMod(mod)).toMatchObject([expectedProblem]);
    });

    it('has no problem after the fix', () => {
        const fixedMod = applyEdit(mod, checkMod(mod)[0].fix.edit, createSampleContext('fix'), new Date());

        expect(checkMod(fixedMod)).toEqual([]);
    });
});
