import { expect, type Locator } from '@playwright/test';

import type { PreviewDriver } from '@/scripts/preview/PreviewDriver';

import { test } from './fixtures';

test.beforeEach(({ page }) => page.clock.install());

/** Taps one point of `control` twice within 150 ms. The second tap waits until `firstTapResult` is visible. */
async function doubleTap(
    driver: PreviewDriver,
    control: Locator,
    firstTapResult: Locator,
    { xRatio = 0.5, yRatio = 0.5 } = {},
): Promise<void> {
    const { clock, touchscreen } = driver.page;
    await control.tap({ trial: true });
    const { x, y } = await driver.getPoint(control, xRatio, yRatio);
    await clock.pauseAt(Date.now() + 60_000);
    await touchscreen.tap(x, y);
    await clock.runFor(150);
    await expect(firstTapResult).toBeInViewport();
    await touchscreen.tap(x, y);
    await clock.runFor(1000);
}

test('a double tap on Done does not start Play', async ({ page, driver }) => {
    await page.goto('/');
    await driver.createMob('zombie');

    await doubleTap(driver, driver.getControl('button', 'common.done'), driver.getControl('heading', 'mod.title'));

    await expect(page.getByText('Draft')).toBeVisible();
    await expect(page.getByText('1 thing to fix first')).toHaveCount(0);
});

test('a double tap on Play does not cancel it', async ({ page, driver }) => {
    await page.goto('/?samples=1&ad=slow');
    await driver.openMod('Zombie');

    await doubleTap(driver, driver.getControl('button', 'play.game'), driver.getControl('button', 'common.cancel'));

    await page.clock.resume();
    await expect(driver.getControl('heading', 'play.sent.title')).toBeVisible();
});

test('a double tap on Back leaves one screen', async ({ page, driver }) => {
    await page.goto('/?samples=1');
    await driver.openMod('Zombie');
    await driver.tapRow('Zombie');

    await doubleTap(driver, driver.getControl('button', 'common.back'), driver.getControl('heading', 'mod.title'));

    await expect(driver.getControl('heading', 'mod.title')).toBeVisible();
});

test('a double tap on a mod does not open the element that appears under the finger', async ({ page, driver }) => {
    await page.goto('/mods?samples=1');
    const modTitle = driver.getControl('heading', 'mod.title');

    await doubleTap(driver, driver.getByName('button', 'All Mechanics'), modTitle);

    await expect(modTitle).toBeVisible();
});

test('a double tap on the picture of the first mod does not open its icon in Paint', async ({ page, driver }) => {
    await page.goto('/mods?samples=1');
    const modTitle = driver.getControl('heading', 'mod.title');

    await doubleTap(driver, driver.getByName('button', 'Structures'), modTitle, { xRatio: 0.2, yRatio: 0.2 });

    await expect(modTitle).toBeVisible();
});

test('a double tap on "Use starter look" does not press the switch that moves up', async ({ page, driver }) => {
    await page.goto('/');
    await driver.startNewMod('block');
    await driver.tapButton('blockSprite.ore');

    await doubleTap(
        driver,
        driver.getControl('button', 'common.useDefaultTexture'),
        page.getByText('Ready for the game'),
    );

    await expect(driver.getControl('switch', 'blockEditor.hasSeparateFaces')).not.toBeChecked();
});

test('a double tap on a fix in Check fixes one problem', async ({ page, driver }) => {
    await page.goto('/');
    await driver.createMob('zombie');
    await driver.tapButton('common.done');
    await driver.tapButton('mod.elements.add');
    await driver.tapButton('category.mob');
    await driver.tapButton('mob.wolf.name');
    await driver.tapButton('common.done');
    await driver.tapButton('check.title');
    const remainingProblemTitle = driver.getControl('heading', 'check.error.title', { count: 1 });

    await doubleTap(driver, page.getByRole('button', { name: 'Use starter look' }).first(), remainingProblemTitle);

    await expect(remainingProblemTitle).toBeVisible();
});
