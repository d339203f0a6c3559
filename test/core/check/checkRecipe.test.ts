import { NIL as DELETED_ELEMENT_ID } from 'uuid';

import { checkMod } from '@/core/check/checkMod';
import { applyEdit } from '@/core/mod/modEdit';
import {
    createEmptyRecipe,
    createFurnaceRecipe,
    createShapedRecipe,
    createShapelessRecipe,
} from '@/core/mod/recipe/createRecipe';
import { createElementReference, createVanillaReference } from '@/core/mod/reference';
import { createSampleContext } from '@/dev/samples/sampleMod';
import { createItemSample, createTestItem } from '@/test/support/itemFixtures';
import { createTestSample } from '@/test/support/testSample';

const [BONE, STICK, DIAMOND, BEEF, RUBY] = ['bone', 'stick', 'diamond', 'beef', 'ruby'].map(createVanillaReference);
const OVERSIZED_RECIPE = { ...createShapelessRecipe([BONE]), resultCount: 2 };

function createPattern(...rows) {
    return createShapedRecipe(rows, { b: BONE, s: STICK, d: DIAMOND });
}

it.each([
    ['no ingredient', createEmptyRecipe(), 'error', 'problem.emptyRecipe.title'],
    ['a grid but no furnace input', { ...createPattern('b'), mode: 'furnace' }, 'error', 'problem.emptyRecipe.title'],
    ['an unknown item', createShapelessRecipe([RUBY, RUBY]), 'error', 'problem.unknownItem.title'],
    [
        'a deleted item',
        createFurnaceRecipe(createElementReference(DELETED_ELEMENT_ID)),
        'error',
        'problem.deletedReference.title',
    ],
    ['a count above the stack size', OVERSIZED_RECIPE, 'error', 'problem.resultCount.title'],
    ["the diamond sword's pattern", createPattern('  d', '  d', '  s'), 'warning', 'problem.vanillaRecipe.title'],
    ['an input that already smelts', createFurnaceRecipe(BEEF), 'warning', 'problem.vanillaRecipe.title'],
])('reports a recipe with %s', (_fault, recipe, severity, titleId) => {
    const { mod } = createItemSample('sword', { recipe });

    expect(checkMod(mod)).toMatchObject([{ field: 'recipe', severity, titleId }]);
});

it.each([
    ['an empty recipe', createEmptyRecipe()],
    ['a count above the stack size', OVERSIZED_RECIPE],
])('fixes %s', (_fault, recipe) => {
    const { mod } = createItemSample('sword', { recipe });

    const fixedMod = applyEdit(mod, checkMod(mod)[0].fix.edit, createSampleContext('fix'), new Date());

    expect(checkMod(fixedMod)).toEqual([]);
});

describe('beside a recipe of a bone and then a stick', () => {
    function checkSecondRecipe(recipe) {
        const { mod } = createTestSample((context) => [
            createTestItem('shard', context, { recipe: createPattern('bs') }),
            createTestItem('token', context, { recipe }),
        ]);
        return checkMod(mod);
    }

    it.each([
        ['the same pattern in other cells', createPattern('', '', ' bs')],
        ['the mirror image', createPattern('sb')],
        ['the same items without a shape', createShapelessRecipe([STICK, BONE])],
    ])('reports %s', (_difference, recipe) => {
        expect(checkSecondRecipe(recipe)).toMatchObject([
            { titleId: 'problem.duplicateRecipe.title', values: { name: 'token', otherName: 'shard' } },
        ]);
    });

    it.each([
        ['another shape', createPattern('b', 's')],
        ['one more item', createShapelessRecipe([STICK, BONE, BONE])],
    ])('accepts %s', (_difference, recipe) => {
        expect(checkSecondRecipe(recipe)).toEqual([]);
    });
});
