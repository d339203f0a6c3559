import { LOCALES, type Locale } from '@/i18n/locales';

import type { Scenario } from './scenario';
import { SCENARIOS } from './scenarios';
import { exitWithUsage, parseCommandLine, resolveUserPath } from '../commandLine';

const USAGE =
    'npm run screenshots -- <outputDirectory> [--size 390x844] [--only <scenarioNamePrefix>]... [--locale en] [--audit]';

export type ScreenshotOptions = {
    outputDirectory: string;
    viewport: { width: number; height: number };
    locale: Locale;
    scenarios: Scenario[];
    auditsPages: boolean;
};

export function parseScreenshotOptions(): ScreenshotOptions {
    const { values, positionals } = parseCommandLine(USAGE, {
        allowPositionals: true,
        options: {
            size: { type: 'string', default: '390x844' },
            only: { type: 'string', multiple: true, default: [''] },
            locale: { type: 'string', default: 'en' },
            audit: { type: 'boolean', default: false },
        },
    });
    if (positionals.length !== 1) exitWithUsage(USAGE, `Expected 1 outputDirectory, got ${positionals.length}`);

    return {
        outputDirectory: resolveUserPath(positionals[0]),
        viewport: parseViewport(values.size),
        locale: getLocale(values.locale),
        scenarios: selectScenarios(values.only),
        auditsPages: values.audit,
    };
}

function parseViewport(size: string): ScreenshotOptions['viewport'] {
    const match = /^([1-9]\d*)x([1-9]\d*)$/.exec(size);
    if (!match) exitWithUsage(USAGE, `--size must be <width>x<height>, got ${size}`);
    return { width: Number(match[1]), height: Number(match[2]) };
}

function getLocale(languageTag: string): Locale {
    const locale = LOCALES.find(({ tag }) => tag === languageTag);
    const tags = LOCALES.map(({ tag }) => tag).join(', ');
    return locale ?? exitWithUsage(USAGE, `--locale must be one of ${tags}; got ${languageTag}`);
}

function selectScenarios(namePrefixes: string[]): Scenario[] {
    const names = SCENARIOS.map(({ name }) => name);
    const unknownPrefix = namePrefixes.find((prefix) => !names.some((name) => name.startsWith(prefix)));
    if (unknownPrefix !== undefined) {
        exitWithUsage(USAGE, `--only must be a prefix of one of ${names.join(', ')}; got ${unknownPrefix}`);
    }
    return SCENARIOS.filter(({ name }) => namePrefixes.some((prefix) => name.startsWith(prefix)));
}
