import { expect } from '@playwright/test';

import { test } from './fixtures';
import { readEntityComponents } from '../support/readAddon';
import { validateAddon } from '../support/validateAddon';

test('a boss renamed from its mechanic reaches the game as a valid add-on', async ({ page, driver }) => {
    await page.goto('/?ad=none');
    await driver.startNewMod('mechanic');
    await driver.tapButton('mechanic.necromancer.name');
    await driver.tapButton('mechanic.editElement', { name: 'Bone King' });
    await driver.getControl('tab', 'editorTab.stats').waitFor();
    await driver.getControl('textbox', 'common.name').fill('Lich');
    await driver.tapButton('common.done');
    await driver.getControl('heading', 'mechanic.summaryTitle').waitFor();

    const addon = await driver.captureDownload(() => driver.tapButton('play.game'));

    expect(validateAddon(addon)).toEqual([]);
    expect(readEntityComponents(addon, 'lich')['minecraft:boss']).toMatchObject({ name: 'Lich' });
});
