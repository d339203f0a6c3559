import { expect } from '@playwright/test';

import { test } from './fixtures';
import { findPngPixels } from '../support/findPngPixels';
import { readAddon } from '../support/readAddon';

const PALETTE_RED = '#e84141';

/** Opens a new zombie in Paint, and returns a function from fractions of the canvas to a page position. */
async function openZombie(driver) {
    await driver.page.goto('/?ad=none');
    await driver.createMob('zombie');
    await driver.tapButton('common.paint');
    const canvas = driver.getControl('img', 'paint.canvas.model');
    await canvas.locator('canvas').waitFor();
    return (xRatio, yRatio) => driver.getPoint(canvas, xRatio, yRatio);
}

async function exportRedTexels(driver) {
    await driver.tapButton('common.done');
    const { resourcePack } = readAddon(await driver.captureDownload(() => driver.tapButton('play.game')));
    const skinPath = resourcePack.findPath(/\/entity\/zombie\.png$/);
    return findPngPixels(resourcePack.readBytes(skinPath), PALETTE_RED);
}

test('a touch on the upper tooth of the 3D model paints that texel of the exported skin', async ({ page, driver }) => {
    const getPoint = await openZombie(driver);
    const tooth = await getPoint(0.511, 0.279);

    await page.touchscreen.tap(tooth.x, tooth.y);

    // The face is at (8, 8) of the skin, and the tooth is in its column 3 and row 6.
    expect(await exportRedTexels(driver)).toEqual([[11, 14]]);
});

test('a pinch on the model paints nothing', async ({ driver }) => {
    const getPoint = await openZombie(driver);

    await driver.dragFingers(
        [await getPoint(0.45, 0.2), await getPoint(0.45, 0.1)],
        [await getPoint(0.45, 0.6), await getPoint(0.45, 0.8)],
    );

    expect(await exportRedTexels(driver)).toEqual([]);
});

test('a drag on the background turns the back of the head towards the finger', async ({ page, driver }) => {
    const getPoint = await openZombie(driver);
    await driver.dragFingers([await getPoint(0.1, 0.7), await getPoint(0.72, 0.7)]);
    const head = await getPoint(0.52, 0.218);

    await page.touchscreen.tap(head.x, head.y);

    // The back of the head is at (24, 8) of the skin, and the tap is next to its centre.
    expect(await exportRedTexels(driver)).toEqual([[28, 11]]);
});
