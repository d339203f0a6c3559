import { expect } from '@playwright/test';

import { test } from './fixtures';
import { findPngPixels } from '../support/findPngPixels';
import { readAddon } from '../support/readAddon';
import { readGeometry } from '../support/readGeometry';
import { validateAddon } from '../support/validateAddon';

const PALETTE_RED = '#e84141';

/** Starts a two-legged creature, and returns a function from fractions of the 3D view to a page position. */
async function openBiped(driver) {
    await driver.page.goto('/?ad=none');
    await driver.startNewMod('creature');
    await driver.tapButton('bodyPlan.biped');
    const viewport = driver.getControl('img', 'creature.viewport', { name: 'Creature' });
    await viewport.locator('canvas').waitFor();
    return (xRatio, yRatio) => driver.getPoint(viewport, xRatio, yRatio);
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

function findRedTexels(addon) {
    const { resourcePack } = readAddon(addon);
    return findPngPixels(resourcePack.readBytes(resourcePack.findPath(/creature\.png$/)), PALETTE_RED);
}

test('a creature that is built, dragged and painted by touch reaches the game', async ({ driver }) => {
    const getPoint = await openBiped(driver);
    await driver.dragFingers([await getPoint(0.5, 0.18), await getPoint(0.5, 0.07)]);
    await driver.tapButton('creature.add');
    await driver.tapButton('partType.wing.pair');
    await paintCenterTexel(driver);

    const addon = await exportCreature(driver);

    const { bones } = readGeometry(addon, 'creature');
    expect(validateAddon(addon)).toEqual([]);
    expect(bones).toHaveLength(8);
    expect(bones.find(({ name }) => name === 'head').cubes[0].origin).toEqual([-4, 22, -4]);
    expect(findRedTexels(addon)).toHaveLength(1);
});

test('an edit after painting keeps the new paint', async ({ driver }) => {
    await openBiped(driver);
    await paintCenterTexel(driver);

    await driver.tapButton('number.increase', { label: 'Width' });

    expect(findRedTexels(await exportCreature(driver))).toHaveLength(1);
});

test('a tap on the model selects the box under the finger', async ({ page, driver }) => {
    const getPoint = await openBiped(driver);
    const leg = await getPoint(0.45, 0.8);

    await page.touchscreen.tap(leg.x, leg.y);

    await expect(driver.getControl('radio', 'partType.leg.pair')).toBeChecked();
});

test('a drag on the selected box moves it with the finger', async ({ driver }) => {
    const getPoint = await openBiped(driver);
    await driver.tapTab('creature.tab.position');

    await driver.dragFingers([await getPoint(0.61, 0.26), await getPoint(0.61, 0.15)]);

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
