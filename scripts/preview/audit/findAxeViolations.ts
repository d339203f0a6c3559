import type { Page } from '@playwright/test';
import axeCore from 'axe-core';

// The global that `axeCore.source` defines in the page.
declare const axe: typeof axeCore;

/** Rules about the preview's HTML document, which does not exist on a phone. */
const DOCUMENT_RULE_IDS = ['bypass', 'document-title', 'landmark-one-main', 'page-has-heading-one', 'region'];
const MAX_EXCERPT_LENGTH = 160;

/** Returns one line for each element that violates a rule of axe. */
export async function findAxeViolations(page: Page): Promise<string[]> {
    if (await page.evaluate(() => !('axe' in window))) await page.addScriptTag({ content: axeCore.source });

    const rules = Object.fromEntries(DOCUMENT_RULE_IDS.map((ruleId) => [ruleId, { enabled: false }]));
    const violations = await page.evaluate(async (options) => (await axe.run(options)).violations, {
        rules,
        resultTypes: ['violations'],
        selectors: false,
        preload: false,
    } satisfies axeCore.RunOptions);
    return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${describeNode(node)}`));
}

function describeNode({ html, any, all, none }: axeCore.NodeResult): string {
    const excerpt = html.replace(/ (class|style|dir)="[^"]*"/g, '').slice(0, MAX_EXCERPT_LENGTH);
    return `${excerpt} (${[...any, ...all, ...none].at(0)?.message})`;
}
