import type { MessageId } from '@/core/text/message';

import type { PreviewDriver } from './PreviewDriver';
import { waitForStablePage } from './waitForStablePage';

/** Adds `count` entries with the button `buttonId`, which opens the item picker. */
export async function addItems(driver: PreviewDriver, buttonId: MessageId, count: number): Promise<void> {
    const picker = driver.getControl('heading', 'itemPicker.title');
    for (let index = 0; index < count; index++) {
        await driver.tapButton(buttonId);
        await picker.waitFor();
        await driver.tapButton('item.diamond');
        await picker.waitFor({ state: 'hidden' });
        // Scrolling to a control in a sheet that is still growing would shift the whole sheet.
        await waitForStablePage(driver.page);
    }
}

/** Scrolls to the first match, because the live region for screen readers can repeat `text`. */
export async function scrollToText(driver: PreviewDriver, text: string): Promise<void> {
    await driver.page.getByText(text).first().scrollIntoViewIfNeeded();
}
