import { useOpenMod } from '@/context/OpenModContext';
import type { Problem } from '@/core/check/problem';
import { getItemName } from '@/core/mod/item/getItemName';
import { useTranslate } from '@/hooks/useTranslate';

/** Returns the translated detail of `problem`. Its message can name the problem's `item` as `itemName`. */
export function useProblemDetail({ detailId, values, item }: Problem): string {
    const translate = useTranslate();
    const mod = useOpenMod();
    return translate(detailId, item ? { ...values, itemName: getItemName(item, mod, translate) } : values);
}
