import { expect, test as baseTest } from '@playwright/test';

import { translateToEnglish } from '@/dev/samples/sampleMod';
import { PreviewDriver } from '@/scripts/preview/PreviewDriver';
import { startPreviewServer } from '@/scripts/preview/startPreviewServer';

/** Provides a `driver` for the preview without the APIs that Hermes lacks, and fails a test during which the page throws. */
export const test = baseTest.extend<{ driver: PreviewDriver }>({
    async contextOptions({ contextOptions }, provideFixture) {
        const server = await startPreviewServer();
        await provideFixture({ ...contextOptions, baseURL: server.url });
        server.close();
    },
    async driver({ page }, provideFixture) {
        await page.addInitScript({ path: require.resolve('../support/removeApisMissingInHermes') });
        const pageErrors = [];
        page.on('pageerror', (error) => pageErrors.push(error));
        await provideFixture(new PreviewDriver(page, translateToEnglish));
        expect(pageErrors).toEqual([]);
    },
});
