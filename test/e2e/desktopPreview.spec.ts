import { expect } from '@playwright/test';

import { test } from './fixtures';

test.use({ viewport: { width: 1400, height: 1200 }, hasTouch: false, isMobile: false });

test('a sheet opens at a phone’s width in a desktop window', async ({ page }) => {
    await page.goto('/');
    const phone = page.frameLocator('iframe');

    await phone.getByRole('button', { name: /^Mob(,|$)/ }).click();

    const newModButton = phone.getByRole('button', { name: 'New mod' });
    await expect(newModButton).toBeInViewport({ ratio: 1 });
    await expect(newModButton).toHaveCSS('width', '358px');
});

test('a reload of a desktop window keeps the open screen', async ({ page }) => {
    await page.goto('/');
    const modsTab = page.frameLocator('iframe').getByRole('tab', { name: 'My Mods' });
    await modsTab.click();
    await page.waitForURL('/mods');

    await page.reload();

    await expect(modsTab).toHaveAttribute('aria-selected', 'true');
});
