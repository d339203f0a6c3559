import { useMemo } from 'react';

import { useOpenMod } from '@/context/OpenModContext';
import { VANILLA_MOBS } from '@/core/catalog/mobs/vanillaMobs';
import { isMob } from '@/core/mod/mob/isMob';
import type { Mob } from '@/core/mod/mob/mobSchema';
import { createElementReference, type Reference } from '@/core/mod/reference';
import { useTranslate } from '@/hooks/useTranslate';

import type { Catalog, CatalogEntry } from './CatalogBrowser';
import { ElementImage } from './ElementImage';
import { useMobBaseCatalog } from './useMobBaseCatalog';

const MOD_CATEGORY = 'mod';

/** The open mod's mobs and, unless `isModOnly`, the game's. An entry's key is the `id` of its reference. */
export function useMobCatalog(isModOnly: boolean): Catalog<Reference> {
    const translate = useTranslate();
    const { elements } = useOpenMod();
    const { searchLabel, categories, entries: baseEntries } = useMobBaseCatalog();

    return useMemo(() => {
        const modEntries = elements.filter(isMob).map(createModEntry);
        const modCategories =
            modEntries.length > 0 ? [{ value: MOD_CATEGORY, label: translate('mobPicker.modMobs') }] : [];
        if (isModOnly) return { searchLabel, categories: modCategories, entries: modEntries };

        const vanillaEntries = baseEntries.flatMap((entry): CatalogEntry<Reference>[] => {
            const id = VANILLA_MOBS.find(({ baseId }) => baseId === entry.value)?.summonId;
            return id ? [{ ...entry, key: id, value: { source: 'vanilla', id } }] : [];
        });
        return {
            searchLabel,
            categories: [...modCategories, ...categories],
            entries: [...modEntries, ...vanillaEntries],
        };
    }, [baseEntries, categories, elements, isModOnly, searchLabel, translate]);
}

function createModEntry(mob: Mob): CatalogEntry<Reference> {
    return {
        key: mob.id,
        value: createElementReference(mob.id),
        label: mob.displayName,
        keywords: '',
        categories: [MOD_CATEGORY],
        renderImage: (size) => <ElementImage element={mob} size={size} />,
    };
}
