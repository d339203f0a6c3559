import { expect } from '@playwright/test';

import { test } from './fixtures';
import { findSkinPixels } from '../support/findSkinPixels';
import { readGeometry } from '../support/readGeometry';
import { validateAddon } from '../support/validateAddon';

/** Starts a two-legged creature, and returns the 3D view. */
async function openBiped(driver) {
    await driver.page.goto('/?ad=none');
    await driver.startNewMod('creature');
    await driver.tapButton('bodyPlan.biped');
    const viewport = driver.getControl('img', 'creature.viewport', { name: 'Creature' });
    await viewport.locator('canvas').waitFor();
    // Waits until the double-tap guard has gone.
    await viewport.tap({ trial: true });
    return viewport;
}

async function paintCenterTexel(driver) {
    await driver.tapButton('common.paint');
    const canvas = driver.getControl('img', 'paint.canvas.model');
    await canvas.locator('canvas').waitFor();
    await canvas.tap();
    await driver.tapButton('common.done');
    await canvas.waitFor({ state: 'detached' });
}

async function exportCreature(driver) {
    await driver.tapButton('common.done');
    return driver.captureDownload(() => driver.tapButton('play.game'));
}

test('a creature that is built and painted by touch exports as a valid add-on', async ({ driver }) => {
    await openBiped(driver);
    await driver.tapButton('creature.add');
    await driver.tapButton('partType.wing.pair');
    await paintCenterTexel(driver);

    const addon = await exportCreature(driver);

    expect(validateAddon(addon)).toEqual([]);
    expect(readGeometry(addon, 'creature').bones).toHaveLength(8);
});

test('a drag on the vertical handle raises the exported box', async ({ driver }) => {
    const viewport = await openBiped(driver);

    await driver.dragFingers([await driver.getPoint(viewport, 0.5, 0.18), await driver.getPoint(viewport, 0.5, 0.07)]);

    const { bones } = readGeometry(await exportCreature(driver), 'creature');
    expect(bones.find(({ name }) => name === 'head').cubes[0].origin).toEqual([-4, 22, -4]);
});

test('an edit after painting keeps the new paint', async ({ driver }) => {
    await openBiped(driver);
    await paintCenterTexel(driver);

    await driver.tapButton('number.increase', { label: 'Width' });

    expect(findSkinPixels(await exportCreature(driver), 'creature')).toHaveLength(1);
});

test('a tap on the model selects the box under the finger', async ({ page, driver }) => {
    const viewport = await openBiped(driver);
    const leg = await driver.getPoint(viewport, 0.45, 0.8);

    await page.touchscreen.tap(leg.x, leg.y);

    await expect(driver.getControl('radio', 'partType.leg.pair')).toBeChecked();
});

test('a drag on the selected box moves it with the finger', async ({ driver }) => {
    const viewport = await openBiped(driver);
    await driver.tapTab('creature.tab.position');

    await driver.dragFingers([
        await driver.getPoint(viewport, 0.61, 0.26),
        await driver.getPoint(viewport, 0.61, 0.15),
    ]);

    await expect(driver.getControl('group', 'creature.position.y')).toHaveText('Up26');
});

test('holding − repeats the step as far as the limit', async ({ page, driver }) => {
    await openBiped(driver);
    await driver.getControl('button', 'number.decrease', { label: 'Width' }).hover();

    await page.mouse.down();

    await expect(driver.getControl('group', 'creature.size.x')).toHaveText('Width1');
});

test('"Test walk" animates the creature', async ({ page, driver }) => {
    await openBiped(driver);

    await driver.tapButton('viewport.testWalk');

    await driver.getControl('button', 'creature.stopWalk').waitFor();
    const firstFrame = await page.screenshot();
    await expect(async () => expect((await page.screenshot()).equals(firstFrame)).toBe(false)).toPass();
});
