import { expect, test } from '@playwright/test';

import { auditPage } from '@/scripts/preview/audit/auditPage';

const DEFECTS = {
    'button-name': '<button style="width: 44px; height: 44px"></button>',
    'color-contrast': '<p style="color: #ccc">Spitzhacke</p>',
    'small-target': '<div role="button" tabindex="0" style="width: 43px; height: 44px">OK</div>',
    'truncated-text': '<p dir="auto" style="width: 30px; overflow: hidden">Spitzhacke</p>',
    'overflowing-text': '<p dir="auto" style="position: fixed; left: -20px">Spitzhacke</p>',
    'broken-word': '<p dir="auto" style="width: 30px; overflow-wrap: break-word">Spitzhacke</p>',
};

for (const [defect, html] of Object.entries(DEFECTS)) {
    test(`reports ${defect}`, async ({ page }) => {
        await page.setContent(`<!doctype html><html lang="de">${html}</html>`);

        expect(await auditPage(page)).toEqual([expect.stringContaining(`${defect}: `)]);
    });
}
