import type { Page } from '@playwright/test';

// react-native-web sets `dir` on each outermost Text and on each TextInput.
const TEXT_SELECTOR = '[dir="auto"]';

/** The functions run in the page, so they cannot refer to anything else in this module. */
const DEFECT_FINDERS = {
    'truncated-text': listTruncatedTexts,
    'overflowing-text': listOverflowingTexts,
    'broken-word': listBrokenWords,
};

/** Returns one line for each text that does not fit its layout. */
export async function findTextDefects(page: Page): Promise<string[]> {
    const texts = page.locator(TEXT_SELECTOR).filter({ visible: true });
    const findings = await Promise.all(
        Object.entries(DEFECT_FINDERS).map(async ([defect, listTexts]) =>
            (await texts.evaluateAll(listTexts)).map((text) => `${defect}: "${text}"`),
        ),
    );
    return findings.flat();
}

/** Lists the texts that their own box cuts off, with or without an ellipsis. */
function listTruncatedTexts(elements: HTMLElement[]): string[] {
    const glyphOverhangPx = 4;
    return elements
        .filter((element) => ['hidden', 'clip'].includes(getComputedStyle(element).overflowX))
        .filter((element) => {
            // `scrollWidth` is rounded, and a fraction of a pixel is enough for an ellipsis.
            const contents = new Range();
            contents.selectNodeContents(element);
            const hasEllipsis =
                getComputedStyle(element).whiteSpace === 'nowrap' &&
                contents.getBoundingClientRect().width > element.getBoundingClientRect().width + 0.05;
            return (
                hasEllipsis ||
                element.scrollWidth > element.clientWidth ||
                element.scrollHeight > element.clientHeight + glyphOverhangPx
            );
        })
        .map((element) => (element instanceof HTMLInputElement ? element.value : element.innerText));
}

/** Lists the texts that extend past their control, a clipping view or the window, and cannot be scrolled to. */
function listOverflowingTexts(elements: HTMLElement[]): string[] {
    const tolerancePx = 1;
    const axes = [
        ['left', 'right', 'overflowX'],
        ['top', 'bottom', 'overflowY'],
    ] as const;
    return elements
        .filter((element) =>
            axes.some(([start, end, overflowProperty]) => {
                const textBox = element.getBoundingClientRect();
                for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
                    const overflow = getComputedStyle(ancestor)[overflowProperty];
                    if (overflow === 'auto' || overflow === 'scroll') return false;
                    if (overflow === 'visible' && !ancestor.matches('body, [tabindex]')) continue;
                    const box = ancestor.getBoundingClientRect();
                    if (Math.max(box[start] - textBox[start], textBox[end] - box[end]) > tolerancePx) return true;
                }
                return false;
            }),
        )
        .map((element) => element.innerText);
}

/** Lists the words that span two lines. Chinese, Japanese and Korean may wrap between any two characters. */
function listBrokenWords(elements: HTMLElement[]): string[] {
    const wordPattern = /[\p{Script=Latin}\p{Script=Cyrillic}\d]{2,}/gu;
    return elements
        .flatMap((element) => [element, ...element.querySelectorAll('span')])
        .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text))
        .flatMap((textNode) =>
            [...textNode.data.matchAll(wordPattern)].filter((match) => {
                const range = new Range();
                range.setStart(textNode, match.index);
                range.setEnd(textNode, match.index + match[0].length);
                return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
            }),
        )
        .map(([word]) => word);
}
