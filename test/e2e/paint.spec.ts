import { expect } from '@playwright/test';

import { test } from './fixtures';
import { findSkinPixels } from '../support/findSkinPixels';

/** Opens a new zombie in Paint, and returns the canvas. */
async function openZombie(driver) {
    await driver.page.goto('/?ad=none');
    await driver.createMob('zombie');
    await driver.tapButton('common.paint');
    const canvas = driver.getControl('img', 'paint.canvas.model');
    await canvas.locator('canvas').waitFor();
    // Waits until the double-tap guard has gone.
    await canvas.tap({ trial: true });
    return canvas;
}

/** Doubles the distance between two fingers. */
async function spreadFingers(driver, canvas) {
    await driver.dragFingers(
        [await driver.getPoint(canvas, 0.45, 0.25), await driver.getPoint(canvas, 0.45, 0.1)],
        [await driver.getPoint(canvas, 0.45, 0.6), await driver.getPoint(canvas, 0.45, 0.8)],
    );
}

async function exportRedTexels(driver) {
    await driver.tapButton('common.done');
    return findSkinPixels(await driver.captureDownload(() => driver.tapButton('play.game')), 'zombie');
}

test('a touch on the upper tooth of the 3D model paints that texel of the exported skin', async ({ page, driver }) => {
    const canvas = await openZombie(driver);
    const tooth = await driver.getPoint(canvas, 0.511, 0.279);

    await page.touchscreen.tap(tooth.x, tooth.y);

    // The face is at (8, 8) of the skin, and the tooth is in its column 3 and row 6.
    expect(await exportRedTexels(driver)).toEqual([[11, 14]]);
});

test('a pinch on the model paints nothing', async ({ driver }) => {
    const canvas = await openZombie(driver);

    await spreadFingers(driver, canvas);

    expect(await exportRedTexels(driver)).toEqual([]);
});

test('a pinch zooms the flat view', async ({ driver }) => {
    await openZombie(driver);
    await driver.getControl('radio', 'paint.view.flat').tap();

    await spreadFingers(driver, driver.getControl('img', 'paint.canvas.flat'));

    await expect(driver.getControl('button', 'paint.zoom.label', { zoom: 2 })).toBeVisible();
});

test('a drag on the background turns the back of the head towards the finger', async ({ page, driver }) => {
    const canvas = await openZombie(driver);
    await driver.dragFingers([await driver.getPoint(canvas, 0.1, 0.7), await driver.getPoint(canvas, 0.72, 0.7)]);
    const head = await driver.getPoint(canvas, 0.52, 0.218);

    await page.touchscreen.tap(head.x, head.y);

    // The back of the head is at (24, 8) of the skin, and the tap is next to its centre.
    expect(await exportRedTexels(driver)).toEqual([[28, 11]]);
});
