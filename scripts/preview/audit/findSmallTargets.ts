import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE_PX = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'menuitem', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = ['input', 'textarea', ...CONTROL_ROLES.map((role) => `[role="${role}"]`)].join();

/** Returns one line for each control that is narrower or shorter than a fingertip. */
export async function findSmallTargets(page: Page): Promise<string[]> {
    const targets = await page
        .locator(CONTROL_SELECTOR)
        .filter({ visible: true })
        .evaluateAll((controls: HTMLElement[]) =>
            controls.map((control) => ({
                name: control.ariaLabel ?? control.innerText,
                width: control.offsetWidth,
                height: control.offsetHeight,
            })),
        );
    return targets
        .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE_PX)
        .map(({ name, width, height }) => `small-target: "${name}" is ${width}×${height}`);
}
