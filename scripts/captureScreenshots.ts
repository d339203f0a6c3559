import { join } from 'node:path';

import { chromium, type BrowserContext } from '@playwright/test';

import { createTranslate } from '@/i18n/createTranslate';

import { getChromiumLaunchOptions } from './chromium';
import { auditPage } from './preview/audit/auditPage';
import { PHONE_CONTEXT_OPTIONS } from './preview/phoneContext';
import { PreviewDriver } from './preview/PreviewDriver';
import { startPreviewServer } from './preview/startPreviewServer';
import { takeStableScreenshot } from './preview/takeStableScreenshot';
import { parseScreenshotOptions } from './screenshots/options';
import type { Scenario } from './screenshots/scenario';

// Leaves room for a phone's status bar and home indicator.
const SAFE_AREA_INSETS = { top: 28, bottom: 12 };

const { outputDirectory, viewport, locale, scenarios, auditsPages } = parseScreenshotOptions();

function reportFailure(scenario: Scenario, error: unknown): void {
    console.error(`Scenario ${scenario.name} failed:`, error);
    process.exitCode = 1;
}

async function captureScenario(context: BrowserContext, scenario: Scenario): Promise<void> {
    const page = await context.newPage();
    page.on('pageerror', (error) => reportFailure(scenario, error));
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await page.goto(scenario.path);

    await scenario.run(new PreviewDriver(page, createTranslate(locale)), async (stateName) => {
        const path = join(outputDirectory, `${scenario.name}-${stateName}.png`);
        await takeStableScreenshot(page, path);
        const findings = auditsPages ? await auditPage(page) : [];
        console.log([path, ...findings].join('\n    '));
    });
}

async function captureScreenshots(): Promise<void> {
    const server = await startPreviewServer();
    const browser = await chromium.launch(getChromiumLaunchOptions());
    for (const scenario of scenarios) {
        const context = await browser.newContext({
            ...PHONE_CONTEXT_OPTIONS,
            viewport,
            locale: locale.tag,
            baseURL: server.url,
        });
        await captureScenario(context, scenario).catch((error: unknown) => reportFailure(scenario, error));
        await context.close();
    }
    await browser.close();
    server.close();
}

void captureScreenshots();
