import type { Page } from '@playwright/test';

import { waitForStablePage } from './waitForStablePage';

export async function takeStableScreenshot(page: Page, path?: string): Promise<Buffer> {
    await waitForStablePage(page);
    return page.screenshot({ path, animations: 'disabled' });
}
