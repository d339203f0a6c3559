import { expect } from '@playwright/test';
import { parseUncompressed, simplify } from 'prismarine-nbt';

import { dragOnPlan, getPlanPoint, selectTool, tapPlan } from '@/scripts/preview/planActions';

import { test } from './fixtures';
import { readAddon } from '../support/readAddon';
import { validateAddon } from '../support/validateAddon';

/** Returns the width of the exported building without its margin. */
function readBuildingWidth(addon) {
    const { behaviorPack } = readAddon(addon);
    const bytes = behaviorPack.readBytes(behaviorPack.findPath(/_north\.mcstructure$/));
    return simplify(parseUncompressed(Buffer.from(bytes), 'little')).size[0] - 2;
}

test.beforeEach(async ({ page, driver }) => {
    await page.goto('/?ad=none');
    await driver.startNewMod('customStructure');
    await driver.tapButton('structure.theme.castle');
});

test('a room drawn by touch reaches the game as a valid add-on', async ({ driver }) => {
    await selectTool(driver, 'room');
    await dragOnPlan(driver, { x: -3.5, z: -3.5 }, { x: 3.5, z: 2.5 });
    await selectTool(driver, 'door');
    await tapPlan(driver, { x: 0.5, z: 2.5 });

    const addon = await driver.captureDownload(() => driver.tapButton('play.game'));

    expect(validateAddon(addon)).toEqual([]);
    expect(readBuildingWidth(addon)).toBe(8);
});

async function spreadFingers(driver) {
    const getPoint = (x) => getPlanPoint(driver, { x, z: 0 });
    await driver.dragFingers([await getPoint(-1), await getPoint(-5)], [await getPoint(1), await getPoint(5)]);
}

test('a pinch draws nothing', async ({ driver }) => {
    await selectTool(driver, 'wall');

    await spreadFingers(driver);

    await expect(driver.getControl('button', 'common.undo')).toBeDisabled();
});

test('a drag covers fewer cells after a pinch has zoomed in', async ({ driver }) => {
    await selectTool(driver, 'wall');
    await spreadFingers(driver);

    await dragOnPlan(driver, { x: -3.5, z: 0.5 }, { x: 3.5, z: 0.5 });

    const addon = await driver.captureDownload(() => driver.tapButton('play.game'));
    expect(readBuildingWidth(addon)).toBe(4);
});
