import { useOpenMod } from '@/context/OpenModContext';
import { getItemName } from '@/core/mod/item/getItemName';
import type { Reference } from '@/core/mod/reference';

import { useTranslate } from './useTranslate';

export function useItemName(item: Reference): string {
    return getItemName(item, useOpenMod(), useTranslate());
}
