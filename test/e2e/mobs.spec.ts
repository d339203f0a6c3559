import { expect } from '@playwright/test';

import { test } from './fixtures';
import { readEntityComponents } from '../support/readAddon';
import { validateAddon } from '../support/validateAddon';

test('a rideable pet that its own food tames reaches the game as a valid add-on', async ({ page, driver }) => {
    await page.goto('/?ad=none');
    await driver.startNewMod('food');
    await driver.tapButton('sprite.donut');
    await driver.tapButton('common.useDefaultTexture');
    await driver.tapButton('common.done');
    await driver.tapButton('mod.elements.add');
    await driver.tapButton('category.mob');
    await driver.tapButton('mob.wolf.name');
    await driver.tapButton('common.useDefaultTexture');
    await driver.tapTab('editorTab.behavior');
    await driver.tapButton('item.bone');
    await driver.getControl('textbox', 'itemPicker.search').waitFor();
    await driver.tapButton('sprite.donut');
    await driver.getControl('switch', 'mobEditor.isRideable').tap();

    const addon = await driver.captureDownload(() => driver.tapButton('play.game'));

    expect(validateAddon(addon)).toEqual([]);
    expect(readEntityComponents(addon, 'wolf')['minecraft:tameable'].tame_items).toEqual([
        expect.stringMatching(/:.*donut$/),
    ]);
});
