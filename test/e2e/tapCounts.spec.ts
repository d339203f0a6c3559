import { expect } from '@playwright/test';

import { test } from './fixtures';
import { readWorld } from '../support/readWorld';
import { validateAddon } from '../support/validateAddon';

/** Opens a fresh install and returns a function that reads how many touches the page has received. */
async function launchWithTapCounter(page) {
    await page.goto('/');
    const counter = await page.evaluateHandle(() => {
        const state = { tapCount: 0 };
        addEventListener('touchstart', () => state.tapCount++, { capture: true });
        return state;
    });
    return () => counter.evaluate(({ tapCount }) => tapCount);
}

test('an example reaches a new world in 2 taps', async ({ page, driver }) => {
    const getTapCount = await launchWithTapCounter(page);

    await driver.tapButton('example.dragonRider.name');
    const world = await driver.captureDownload(() => driver.tapButton('play.world'));

    expect(readWorld(world).readText('levelname.txt')).toBe('Dragon Rider 1.0.1');
    expect(await getTapCount()).toBe(2);
});

test('a remixed example reaches the game in 3 taps', async ({ page, driver }) => {
    const getTapCount = await launchWithTapCounter(page);

    await driver.tapButton('example.hauntedTower.name');
    await driver.tapButton('example.remix');
    const addon = await driver.captureDownload(() => driver.tapButton('play.game'));

    expect(validateAddon(addon)).toEqual([]);
    expect(await getTapCount()).toBe(3);
});

test('a chosen mob reaches a new world in 5 taps', async ({ page, driver }) => {
    const getTapCount = await launchWithTapCounter(page);

    await driver.createMob('zombie');
    await driver.tapButton('play.game');
    const world = await driver.captureDownload(() => driver.tapButton('play.blocked.fixAll.world'));

    expect(readWorld(world).readText('levelname.txt')).toBe('Zombie Mod 1.0.1');
    expect(await getTapCount()).toBe(5);
});

test('a random mob reaches the game in 4 taps', async ({ page, driver }) => {
    const getTapCount = await launchWithTapCounter(page);

    await driver.startNewMod('mob');
    await driver.tapButton('randomMob.generate');
    const addon = await driver.captureDownload(() => driver.tapButton('play.game'));

    expect(validateAddon(addon)).toEqual([]);
    expect(await getTapCount()).toBe(4);
});
