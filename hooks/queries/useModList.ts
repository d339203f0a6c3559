import { useQuery } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit';

import { useStorage } from '@/context/StorageContext';
import { listModsWithDrafts, type ModList } from '@/storage/listMods';

import { queryKeys } from './queryKeys';

/** The user's mods, most recently edited first. */
export function useModList() {
    const storage = useStorage();

    return useQuery({
        queryKey: queryKeys.modList,
        queryFn: () => listModsWithDrafts(storage),
        select: sortModList,
    });
}

function sortModList(modList: ModList): ModList {
    return { ...modList, summaries: orderBy(modList.summaries, ['updatedAt'], ['desc']) };
}
