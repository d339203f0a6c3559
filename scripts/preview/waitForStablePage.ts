import type { Page } from '@playwright/test';

const POLLING = { intervalMs: 50, requiredIdleCount: 3, maxCount: 60 };

/** Waits until sheets have settled and thumbnails have loaded. Returns after `maxCount` polls of a page that keeps changing. */
export async function waitForStablePage(page: Page): Promise<void> {
    await page.locator('[role="heading"]').first().waitFor({ state: 'attached' });
    await page.evaluate(async ({ intervalMs, requiredIdleCount, maxCount }) => {
        let idleCount = 0;
        const observer = new MutationObserver(() => (idleCount = 0));
        observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });

        for (let pollCount = 0; pollCount < maxCount && idleCount < requiredIdleCount; pollCount++) {
            const isBusy =
                document.fonts.status === 'loading' ||
                Array.from(document.images).some((image) => !image.complete) ||
                document
                    .getAnimations()
                    .some(({ playState, effect }) => playState === 'running' && effect?.getTiming().iterations === 1);
            idleCount = isBusy ? 0 : idleCount + 1;
            await new Promise((resolve) =>
                setTimeout(() => requestIdleCallback(resolve, { timeout: 1000 }), intervalMs),
            );
        }
        observer.disconnect();
    }, POLLING);
}
