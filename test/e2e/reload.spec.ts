import { expect } from '@playwright/test';

import { startEmptyPlan } from '@/scripts/preview/planActions';

import { test } from './fixtures';

/** Runs in the page. Returns the text of every JSON file of the preview's file store. */
async function readStoredJson() {
    const getResult = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await getResult(indexedDB.open('keyval-store'))).transaction('keyval').objectStore('keyval');
    const [paths, files] = await Promise.all([store.getAllKeys(), store.getAll()].map(getResult));
    const jsonFiles = files.filter((_, index) => paths[index].endsWith('.json'));
    return jsonFiles.map((bytes) => new TextDecoder().decode(bytes)).join();
}

/** Reloads once the autosave has written `savedText`. */
async function reloadAfterSave(page, savedText) {
    await expect.poll(() => page.evaluate(readStoredJson)).toContain(savedText);
    await page.reload();
}

async function createElement(driver, category, entryId) {
    await driver.startNewMod(category);
    await driver.tapButton(entryId);
}

async function createCreature(driver) {
    await createElement(driver, 'creature', 'bodyPlan.biped');
    await driver.tapButton('common.done');
}

async function createStructure(driver) {
    await startEmptyPlan(driver);
    await driver.tapButton('structure.settings');
}

const EDITORS = [
    { kind: 'mob', openNameField: (driver) => driver.createMob('wolf') },
    { kind: 'creature', openNameField: createCreature },
    { kind: 'weapon', openNameField: (driver) => createElement(driver, 'weapon', 'sprite.flameBlade') },
    { kind: 'armour', openNameField: (driver) => createElement(driver, 'armor', 'armorSet.ice') },
    { kind: 'quest item', openNameField: (driver) => createElement(driver, 'questItem', 'sprite.dragonShard') },
    { kind: 'food', openNameField: (driver) => createElement(driver, 'food', 'sprite.donut') },
    { kind: 'block', openNameField: (driver) => createElement(driver, 'block', 'blockSprite.ore') },
    { kind: 'mechanic', openNameField: (driver) => createElement(driver, 'mechanic', 'mechanic.hunt.name') },
    { kind: 'structure', openNameField: createStructure },
];

test.beforeEach(({ page }) => page.goto('/'));

for (const { kind, openNameField } of EDITORS) {
    test(`after a reload in the ${kind} editor, Done opens the mod with the edit`, async ({ page, driver }) => {
        await openNameField(driver);
        await driver.getControl('textbox', 'common.name').fill('Pebbles');

        await reloadAfterSave(page, 'Pebbles');
        await driver.tapButton('common.done');

        await expect(driver.getControl('heading', 'mod.elements.title')).toBeVisible();
        await expect(driver.getByName('button', 'Pebbles')).toBeVisible();
    });
}

test('after a reload on the Recipe screen, Done opens the item with its recipe', async ({ page, driver }) => {
    await createElement(driver, 'food', 'sprite.donut');
    await driver.tapTab('recipe.title');
    await driver.tapButton('recipe.add');
    await driver.tapButton('item.emerald');
    await driver.tapButton('recipe.gridSlot', { row: 2, column: 2, itemName: 'empty' });

    await reloadAfterSave(page, 'minecraft:emerald');
    await driver.tapButton('common.done');

    await driver.tapTab('recipe.title');
    await expect(driver.getByName('button', 'Row 2, column 2: Emerald')).toBeVisible();
});

test('after a reload on a field that Check opened, Done opens the mod', async ({ page, driver }) => {
    await driver.createMob('wolf');
    await driver.tapButton('common.done');
    await driver.tapButton('check.title');
    await driver.tapButton('check.showMe');
    await driver.getControl('textbox', 'common.name').fill('Pebbles');

    await reloadAfterSave(page, 'Pebbles');
    await driver.tapButton('common.done');

    await expect(driver.getControl('heading', 'mod.elements.title')).toBeVisible();
});
