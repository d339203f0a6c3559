import { expect } from '@playwright/test';

import { auditAccessibility } from '@/scripts/preview/audit/auditPage';
import { waitForStablePage } from '@/scripts/preview/waitForStablePage';
import { SCENARIOS } from '@/scripts/screenshots/scenarios';

import { test } from './fixtures';

for (const scenario of SCENARIOS) {
    test(`${scenario.name} has no axe violation and no small target`, async ({ page, driver }) => {
        await page.goto(scenario.path);

        await scenario.run(driver, async (stateName) => {
            await waitForStablePage(page);
            expect.soft(await auditAccessibility(page), stateName).toEqual([]);
        });
    });
}
