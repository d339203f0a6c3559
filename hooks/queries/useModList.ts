import { useQuery } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit';

import { useStorage } from '@/context/StorageContext';
import { listModsWithDrafts, type ModList } from '@/storage/listMods';

import { queryKeys } from './queryKeys';

/** The user's mods, most recently edited first. */
export function useModList() {
    return useModListQuery(sortModList);
}

/** Unlike `useModList`, this does not render its caller after each edit of a mod. */
export function useModCount(): number | undefined {
    return useModListQuery(({ summaries }) => summaries.length).data;
}

function useModListQuery<Data>(select: (modList: ModList) => Data) {
    const storage = useStorage();
    return useQuery({ queryKey: queryKeys.modList, queryFn: () => listModsWithDrafts(storage), select });
}

function sortModList(modList: ModList): ModList {
    return { ...modList, summaries: orderBy(modList.summaries, ['updatedAt'], ['desc']) };
}
