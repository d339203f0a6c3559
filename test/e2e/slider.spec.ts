import { expect } from '@playwright/test';

import { test } from './fixtures';

/** Runs in the page. Returns an array that receives every later text of `element`. */
function recordTexts(element) {
    const texts = [];
    const observer = new MutationObserver(() => texts.push(element.textContent));
    observer.observe(element, { subtree: true, characterData: true, childList: true });
    return texts;
}

test('a released slider never shows its previous value', async ({ page, driver }) => {
    await page.goto('/');
    await driver.createMob('zombie');
    await driver.tapTab('editorTab.stats');
    const slider = driver.getControl('slider', 'health.label');
    const shownTexts = await page.getByRole('button', { name: /^Health: / }).evaluateHandle(recordTexts);

    await driver.dragFingers([await driver.getPoint(slider, 0.5, 0.5), await driver.getPoint(slider, 1, 0.5)]);

    await expect(slider).toHaveAttribute('aria-valuetext', '500 hearts');
    expect(await shownTexts.jsonValue()).not.toContain('10 hearts');
});
