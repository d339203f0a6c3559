import { expect } from '@playwright/test';

import { test } from './fixtures';

test.use({ viewport: { width: 1400, height: 1200 }, deviceScaleFactor: 1, hasTouch: false, isMobile: false });

test('a sheet opens inside the phone frame of a tall desktop window', async ({ page, driver }) => {
    await page.goto('/');

    await driver.getControl('button', 'category.mob').click();

    const newModButton = driver.getControl('button', 'destination.newMod');
    await expect(newModButton).toBeInViewport({ ratio: 1 });
    await expect(newModButton).toHaveCSS('width', '358px');
});
