import { expect } from '@playwright/test';

import { test } from './fixtures';
import { readAddon } from '../support/readAddon';
import { validateAddon } from '../support/validateAddon';

function readOnlyRecipe(addon) {
    const { behaviorPack } = readAddon(addon);
    return behaviorPack.readJson(behaviorPack.findPath(/^recipes\//));
}

test('a food with a recipe made by touch reaches the game as a valid add-on', async ({ page, driver }) => {
    await page.goto('/?ad=none');
    await driver.startNewMod('food');
    await driver.tapButton('sprite.donut');
    await driver.tapButton('common.useDefaultTexture');
    await driver.tapTab('recipe.title');
    await driver.tapButton('recipe.add');
    await driver.tapButton('item.emerald');
    await driver.tapButton('recipe.gridSlot', { row: 1, column: 3, itemName: 'empty' });
    await driver.tapButton('recipe.gridSlot', { row: 2, column: 3, itemName: 'empty' });
    await driver.tapButton('common.done');

    const addon = await driver.captureDownload(() => driver.tapButton('play.game'));

    expect(validateAddon(addon)).toEqual([]);
    expect(readOnlyRecipe(addon)['minecraft:recipe_shaped']).toMatchObject({
        pattern: ['A', 'A'],
        key: { A: { item: 'minecraft:emerald' } },
    });
});
