import { expect } from '@playwright/test';

import { test } from './fixtures';

test('the 3D view draws without the APIs that Hermes lacks', async ({ page, driver }) => {
    await page.addInitScript({ path: require.resolve('../support/removeApisMissingInHermes') });
    await page.addInitScript(() => {
        WebGL2RenderingContext.prototype.drawElements = () => (globalThis.hasDrawn = true);
    });
    await page.goto('/');

    await driver.createMob('zombie');

    await expect.poll(() => page.evaluate(() => globalThis.hasDrawn)).toBe(true);
});
