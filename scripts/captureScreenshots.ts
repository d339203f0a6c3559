import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type BrowserContext } from '@playwright/test';

import { createTranslate } from '@/i18n/createTranslate';
import { LOCALES } from '@/i18n/locales';

import { getChromiumLaunchOptions } from './chromium';
import { exitWithUsage, resolveUserPath } from './commandLine';
import { auditPage } from './preview/audit/auditPage';
import { PHONE_CONTEXT_OPTIONS } from './preview/phoneContext';
import { PreviewDriver } from './preview/PreviewDriver';
import { startPreviewServer } from './preview/startPreviewServer';
import { takeStableScreenshot } from './preview/takeStableScreenshot';
import type { Scenario } from './screenshots/scenario';
import { SCENARIOS } from './screenshots/scenarios';

const USAGE =
    'npm run screenshots -- <outputDirectory> [--size 390x844] [--only <scenarioNamePrefix>]... ' +
    `[--locale ${LOCALES.map(({ tag }) => tag).join('|')}] [--audit]`;
// Leaves room for a phone's status bar and home indicator.
const SAFE_AREA_INSETS = { top: 28, bottom: 12 };

const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
        size: { type: 'string', default: '390x844' },
        only: { type: 'string', multiple: true, default: [''] },
        locale: { type: 'string', default: 'en' },
        audit: { type: 'boolean', default: false },
    },
});
const outputDirectory = resolveUserPath(positionals.at(0) ?? exitWithUsage(USAGE));
const [width, height] = /^(\d+)x(\d+)$/.exec(options.size)?.slice(1).map(Number) ?? exitWithUsage(USAGE);
const locale = LOCALES.find(({ tag }) => tag === options.locale) ?? exitWithUsage(USAGE);
const scenarios = SCENARIOS.filter(({ name }) => options.only.some((prefix) => name.startsWith(prefix)));

async function captureScenario(context: BrowserContext, scenario: Scenario): Promise<void> {
    const page = await context.newPage();
    page.on('pageerror', (error) => console.error(`${scenario.name}:`, error));
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await page.goto(scenario.path);

    await scenario.run(new PreviewDriver(page, createTranslate(locale)), async (stateName) => {
        const path = join(outputDirectory, `${scenario.name}-${stateName}.png`);
        await takeStableScreenshot(page, path);
        const findings = options.audit ? await auditPage(page) : [];
        console.log([path, ...findings].join('\n    '));
    });
}

async function captureScreenshots(): Promise<void> {
    const server = await startPreviewServer();
    const browser = await chromium.launch(getChromiumLaunchOptions());
    for (const scenario of scenarios) {
        const context = await browser.newContext({
            ...PHONE_CONTEXT_OPTIONS,
            viewport: { width, height },
            locale: locale.tag,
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
