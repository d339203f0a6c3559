import { snapToRange, type NumberRange } from '@/core/mod/numberRange';

const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,]\d{3})+$/;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/**
 * Reads a number as people type it: with a decimal point or comma, digit groups, spaces or full-width digits.
 * Returns it snapped to the range's step, or null if it is not a number inside `range`.
 */
export function parseNumberInput(text: string, range: NumberRange): number | null {
    const compactText = text.normalize('NFKC').replace(/\s/g, '').replace('−', '-');
    // "1,500" means one and a half unless the field reaches the thousands.
    const isGrouped = range.max >= 1000 && GROUPED_INTEGER_PATTERN.test(compactText);
    const decimalText = isGrouped ? compactText.replace(/[.,]/g, '') : compactText.replace(',', '.');
    if (!DECIMAL_PATTERN.test(decimalText)) return null;

    const value = Number(decimalText);
    return value >= range.min && value <= range.max ? snapToRange(value, range) : null;
}
