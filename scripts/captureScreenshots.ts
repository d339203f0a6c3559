import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type BrowserContext } from '@playwright/test';

import { translateToEnglish } from '@/dev/samples/sampleMod';

import { getChromiumLaunchOptions } from './chromium';
import { exitWithUsage, resolveUserPath } from './commandLine';
import { PHONE_CONTEXT_OPTIONS } from './preview/phoneContext';
import { PreviewDriver } from './preview/PreviewDriver';
import { startPreviewServer } from './preview/startPreviewServer';
import { takeStableScreenshot } from './preview/takeStableScreenshot';
import type { Scenario } from './screenshots/scenario';
import { SCENARIOS } from './screenshots/scenarios';

const USAGE = 'npm run screenshots -- <outputDirectory> [--size 390x844] [--only <scenarioNamePrefix>]';
// Leaves room for a phone's status bar and home indicator.
const SAFE_AREA_INSETS = { top: 28, bottom: 12 };

const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: { size: { type: 'string', default: '390x844' }, only: { type: 'string', default: '' } },
});
const outputDirectory = resolveUserPath(positionals.at(0) ?? exitWithUsage(USAGE));
const [width, height] = /^(\d+)x(\d+)$/.exec(options.size)?.slice(1).map(Number) ?? exitWithUsage(USAGE);

async function captureScenario(context: BrowserContext, scenario: Scenario): Promise<void> {
    const page = await context.newPage();
    page.on('pageerror', (error) => console.error(`${scenario.name}:`, error));
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await page.goto(scenario.path);

    await scenario.run(new PreviewDriver(page, translateToEnglish), async (stateName) => {
        const path = join(outputDirectory, `${scenario.name}-${stateName}.png`);
        writeFileSync(path, await takeStableScreenshot(page));
        console.log(path);
    });
}

async function captureScreenshots(): Promise<void> {
    mkdirSync(outputDirectory, { recursive: true });
    const server = await startPreviewServer();
    const browser = await chromium.launch(getChromiumLaunchOptions());
    for (const scenario of SCENARIOS.filter(({ name }) => name.startsWith(options.only))) {
        const context = await browser.newContext({
            ...PHONE_CONTEXT_OPTIONS,
            viewport: { width, height },
            baseURL: server.url,
        });
        await captureScenario(context, scenario).catch((error: unknown) => {
            console.error(`scenario ${scenario.name} failed:`, error);
            process.exitCode = 1;
        });
        await context.close();
    }
    await browser.close();
    server.close();
}

void captureScreenshots();
