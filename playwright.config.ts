import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';
import { PHONE_CONTEXT_OPTIONS } from './scripts/preview/phoneContext';

export default defineConfig({
    testDir: 'test/e2e',
    testMatch: '*.spec.ts',
    forbidOnly: true,
    fullyParallel: true,
    reporter: 'list',
    timeout: 180_000,
    expect: { timeout: 20_000 },
    use: {
        contextOptions: PHONE_CONTEXT_OPTIONS,
        launchOptions: getChromiumLaunchOptions(),
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
    },
});
