import { findCommonItemName } from '@/core/catalog/items/commonItems';
import { formatVanillaItemId } from '@/core/catalog/items/vanillaItems';
import { findElement } from '@/core/mod/elementEdits';
import type { Mod } from '@/core/mod/modSchema';
import type { Reference } from '@/core/mod/reference';
import type { Translate } from '@/core/text/message';

/** Returns the name that the user sees for an item or a block of the game or of `mod`. */
export function getItemName({ source, id }: Reference, mod: Mod, translate: Translate): string {
    if (source === 'mod') return findElement(mod, id)?.displayName ?? translate('itemPicker.unknownItem');
    const commonName = findCommonItemName(id);
    return commonName ? translate(`item.${commonName}`) : formatVanillaItemId(id);
}
