import { screen } from 'expo-router/testing-library';

import { createTexturedItem } from '@/core/mod/item/itemEdits';
import { createEmptyRecipe, createShapelessRecipe } from '@/core/mod/recipe/createRecipe';
import { createElementReference, createVanillaReference } from '@/core/mod/reference';

import { createBlockSample, createItemSample } from '../support/itemFixtures';
import { readAddon } from '../support/readAddon';
import {
    pressButton,
    pressControl,
    readLaunchedFile,
    renderElementEditor,
    renderModEditor,
    typeNumber,
    typeText,
} from '../support/renderApp';
import { createTestSample } from '../support/testSample';

async function addQuestItem(name) {
    await pressButton('Add element');
    await pressButton('Quest Item');
    await typeText('Search', name);
    await pressButton(name);
    await pressButton('Use starter look');
}

async function startRecipe() {
    await pressControl('tab', 'Recipe');
    await pressButton('Make a recipe');
}

async function openBoneRecipe() {
    const recipe = createShapelessRecipe([createVanillaReference('bone')]);
    const services = await renderElementEditor(createItemSample('token', { recipe }));
    await pressControl('tab', 'Recipe');
    await pressButton('Change the recipe');
    return services;
}

async function exportBehaviorFile(services, path) {
    await pressButton('Play in game');
    return readAddon(await readLaunchedFile(services)).behaviorPack.readJson(path);
}

describe('a shaped recipe of two shards and a stick', () => {
    it('exports a recipe whose result is the staff', async () => {
        const services = await renderModEditor(createTestSample(() => []));
        await addQuestItem('Dragon Shard');
        await pressButton('Done');
        await addQuestItem('Magic Staff');
        await startRecipe();
        await pressButton('Dragon Shard');
        await pressButton('Row 1, column 3: empty');
        await pressButton('Row 2, column 3: empty');
        await pressButton('Stick');
        await pressButton('Row 3, column 3: empty');
        await pressButton('Done');

        const file = await exportBehaviorFile(services, 'recipes/test_000000_magic_staff.json');

        expect(file['minecraft:recipe_shaped']).toMatchObject({
            pattern: ['A', 'A', 'B'],
            key: { A: { item: 'test_000000:dragon_shard' }, B: { item: 'minecraft:stick' } },
            result: { item: 'test_000000:magic_staff', count: 1 },
        });
    });
});

describe('the Recipe screen', () => {
    it('empties a cell on a second tap', async () => {
        await renderElementEditor(createItemSample('token'));
        await startRecipe();
        await pressButton('Stick');
        await pressButton('Row 1, column 1: empty');

        await pressButton('Row 1, column 1: Stick');

        expect(screen.getByRole('button', { name: 'Row 1, column 1: empty' })).toBeOnTheScreen();
    });

    it('keeps the crafting recipe after opening the empty Furnace tab', async () => {
        const services = await openBoneRecipe();
        await pressControl('tab', 'Furnace');
        await pressButton('Done');

        const file = await exportBehaviorFile(services, 'recipes/test_000000_token.json');

        expect(file['minecraft:recipe_shapeless'].ingredients).toEqual([{ item: 'minecraft:bone' }]);
    });

    it('leaves no recipe once the last cell is emptied', async () => {
        await openBoneRecipe();

        await pressButton('Row 1, column 1: Bone');
        await pressButton('Done');

        expect(screen.getByRole('button', { name: 'Make a recipe' })).toBeOnTheScreen();
    });

    it('returns to the crafting recipe once the furnace is emptied', async () => {
        await openBoneRecipe();
        await pressControl('tab', 'Furnace');
        await pressButton('Stick');

        await pressButton('In the furnace: Stick');
        await pressButton('Done');

        expect(screen.getByRole('button', { name: 'Row 1, column 1: Bone' })).toBeOnTheScreen();
    });

    it('keeps a result count that was set before the first ingredient', async () => {
        await renderElementEditor(createItemSample('token'));
        await startRecipe();
        await pressButton('Makes 1. Change how many');
        await typeNumber('You get', '4');
        await pressButton('Close');

        await pressButton('Stick');
        await pressButton('Row 1, column 1: empty');
        await pressButton('Done');

        expect(screen.getByText('× 4')).toBeOnTheScreen();
    });

    it('restores a removed recipe on Undo', async () => {
        await openBoneRecipe();
        await pressButton('More for Recipe');
        await pressButton('Remove recipe');

        await pressButton('Undo');

        expect(screen.getByRole('button', { name: 'Change the recipe' })).toBeOnTheScreen();
    });

    it('shows the recipe that Undo restores after the screen was opened again', async () => {
        await openBoneRecipe();
        await pressButton('More for Recipe');
        await pressButton('Remove recipe');
        await pressButton('Make a recipe');

        await pressButton('Undo');

        expect(screen.getByRole('button', { name: 'Row 1, column 1: Bone' })).toBeOnTheScreen();
    });

    it('smelts an item that only search finds into several results', async () => {
        const services = await renderElementEditor(createBlockSample('glass'));
        await startRecipe();
        await pressControl('tab', 'Furnace');
        await pressButton('Search items');
        await typeText('Search items', 'calcite');
        await pressButton('Calcite');
        await pressButton('Makes 1. Change how many');
        await typeNumber('You get', '4');
        await pressButton('Close');
        await pressButton('Done');

        const file = await exportBehaviorFile(services, 'recipes/test_000000_block.json');

        expect(file['minecraft:recipe_furnace']).toMatchObject({ input: 'minecraft:calcite', output: { count: 4 } });
    });
});

it('removes an emptied recipe from the Recipe tab', async () => {
    await renderElementEditor(createItemSample('token', { recipe: createEmptyRecipe() }));
    await pressControl('tab', 'Recipe');

    await pressButton('Remove recipe');

    expect(screen.getByRole('button', { name: 'Make a recipe' })).toBeOnTheScreen();
});

describe('deleting an ingredient', () => {
    async function requestDeletion() {
        const sample = createTestSample((context) => {
            const shard = createTexturedItem('shard', 'dragonShard', context);
            const recipe = createShapelessRecipe([createElementReference(shard.id)]);
            return [shard, { ...createTexturedItem('staff', 'magicStaff', context), recipe }];
        });
        await renderModEditor(sample);
        await pressButton('More for Dragon Shard');
        await pressButton('Delete');
    }

    it('names the element that uses it, besides its row in the list', async () => {
        await requestDeletion();

        expect(screen.getByRole('heading', { name: 'Dragon Shard is being used' })).toBeOnTheScreen();
        expect(screen.getAllByText('Magic Staff')).toHaveLength(2);
    });

    it.each([
        ['Cancel', '(2)'],
        ['Delete anyway', '(1)'],
    ])('after %s shows the element count %s', async (buttonName, expectedCount) => {
        await requestDeletion();

        await pressButton(buttonName);

        expect(screen.getByText(expectedCount)).toBeOnTheScreen();
    });
});
