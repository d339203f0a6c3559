import { expect } from '@playwright/test';

import { test } from './fixtures';
import { findSkinPixels } from '../support/findSkinPixels';

test('a colour mixed by touch reaches the exported skin', async ({ page, driver }) => {
    await page.goto('/?ad=none');
    await driver.createMob('zombie');
    await driver.tapButton('common.paint');
    await driver.tapButton('paint.colors.open');
    await driver.tapButton('paint.colors.custom');
    const shadePad = driver.getControl('slider', 'paint.colors.shade');

    await driver.getControl('slider', 'paint.colors.hue').tap();
    await driver.dragFingers([await driver.getPoint(shadePad, 0.5, 0.5), await driver.getPoint(shadePad, 1, 0)]);
    await driver.tapButton('paint.colors.useCustom');
    await driver.getControl('img', 'paint.canvas.model').tap();
    await driver.tapButton('common.done');

    const addon = await driver.captureDownload(() => driver.tapButton('play.game'));
    expect(findSkinPixels(addon, 'zombie', '#00ffff')).toHaveLength(1);
});
