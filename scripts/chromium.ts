import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_CANDIDATES = [
    'chromium',
    'chromium-browser',
    'google-chrome',
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Options that start the system's Chromium with software WebGL. */
export function getChromiumLaunchOptions(): LaunchOptions {
    const executablePath =
        process.env.CHROMIUM_PATH ??
        EXECUTABLE_CANDIDATES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!executablePath) {
        throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
    }

    return { executablePath, args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader', '--disable-quic'] };
}
