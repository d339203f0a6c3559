import { expect } from '@playwright/test';

import { test } from './fixtures';

test.use({ viewport: { width: 320, height: 568 }, locale: 'ru' });

test('the closing step of Play shows Done on a small phone in Russian', async ({ page }) => {
    await page.goto('/example/petPicnic?ad=none');
    await page.getByRole('button', { name: 'Переделать' }).tap();

    await page.getByRole('button', { name: 'В игру' }).tap();

    await expect(page.getByRole('button', { name: 'Готово' })).toBeInViewport({ ratio: 1 });
});
