import { expect } from '@playwright/test';

import { takeStableScreenshot } from '@/scripts/preview/takeStableScreenshot';

import { test } from './fixtures';
import { readEntityComponents } from '../support/readAddon';
import { validateAddon } from '../support/validateAddon';

test('a zombie made by touch reaches the game as a valid add-on', async ({ page, driver }) => {
    await page.goto('/');
    await driver.createMob('zombie');
    await driver.tapButton('common.useDefaultTexture');
    await driver.tapTab('editorTab.stats');
    const slider = driver.getControl('slider', 'health.label');
    await driver.dragFingers([await driver.getPoint(slider, 0.3, 0.5), await driver.getPoint(slider, 1, 0.5)]);
    await expect(page.getByText('500 hearts')).toBeVisible();

    const addon = await driver.captureDownload(() => driver.tapButton('play.game'));

    expect(validateAddon(addon)).toEqual([]);
    expect(readEntityComponents(addon, 'zombie')['minecraft:health']).toEqual({ value: 1000, max: 1000 });
    await expect(driver.getControl('heading', 'play.sent.title')).toBeVisible();
});

test('Play shows the ad', async ({ page, driver }) => {
    await page.goto('/?samples=1');
    await driver.openMod('Zombie');

    await driver.tapButton('play.game');

    await expect(page.getByText('Test ad')).toBeVisible();
});

test('a played mod is still there after a reload', async ({ page, driver }) => {
    await page.goto('/?ad=none');
    await driver.createMob('wolf');
    await driver.getControl('textbox', 'common.name').fill('Fire Dog');
    await driver.tapButton('play.game');
    await driver.captureDownload(() => driver.tapButton('play.blocked.fixAll.game'));

    await page.reload();

    await expect(page.getByRole('heading', { name: 'Fire Dog' })).toBeVisible();
    await expect(page.getByText('Ready for the game')).toBeVisible();
});

test('dragging the model turns it', async ({ page, driver }) => {
    await page.goto('/');
    await driver.createMob('dragon');
    const viewport = driver.getControl('img', 'viewport.label', { name: 'Dragon' });
    const initialImage = await takeStableScreenshot(page);

    await driver.dragFingers([await driver.getPoint(viewport, 0.3, 0.3), await driver.getPoint(viewport, 0.7, 0.3)]);

    expect((await takeStableScreenshot(page)).equals(initialImage)).toBe(false);
});
