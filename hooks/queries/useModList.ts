import { useQuery } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit';

import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import { applyDraftToList, listMods, type ModList } from '@/storage/listMods';

import { queryKeys } from './queryKeys';

/** The user's mods, most recently edited first. */
export function useModList() {
    const services = useServices();
    const { autosaver } = useStorage();

    return useQuery({
        queryKey: queryKeys.modList,
        async queryFn() {
            const drafts = autosaver.listDrafts();
            return drafts.reduce(applyDraftToList, await listMods(services));
        },
        select: sortModList,
    });
}

function sortModList(modList: ModList): ModList {
    return { ...modList, summaries: orderBy(modList.summaries, ['updatedAt'], ['desc']) };
}
