import type { BrowserContextOptions } from '@playwright/test';

/** Reduced motion stops the idle animation, which would keep the software GPU busy. */
export const PHONE_CONTEXT_OPTIONS = {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en',
    reducedMotion: 'reduce',
} satisfies BrowserContextOptions;
