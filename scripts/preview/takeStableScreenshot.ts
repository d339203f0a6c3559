import type { Page } from '@playwright/test';
import { delay } from 'es-toolkit';

const POLL_INTERVAL_MS = 200;
const MAX_POLL_COUNT = 15;

/** Takes screenshots until two in a row are equal, so that sheets have settled and thumbnails have loaded. */
export async function takeStableScreenshot(page: Page): Promise<Buffer> {
    let screenshot = await page.screenshot({ animations: 'disabled' });
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
        const previousScreenshot = screenshot;
        await delay(POLL_INTERVAL_MS);
        screenshot = await page.screenshot({ animations: 'disabled' });
        if (screenshot.equals(previousScreenshot)) break;
    }
    return screenshot;
}
