import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit/array/orderBy';
import { useIsFocused } from 'expo-router';

import { useStorage } from '@/context/StorageContext';
import type { Storage } from '@/storage/createStorage';
import { listModsWithDrafts, type ModList } from '@/storage/listMods';

import { queryKeys } from './queryKeys';

/** The user's mods, most recently edited first. An edit does not render a covered screen. */
export function useModList() {
    return useQuery({ ...createModListQuery(useStorage()), select: sortModList, subscribed: useIsFocused() });
}

/** Unlike `useModList`, this does not render its caller after each edit of a mod. */
export function useModCount(): number | undefined {
    return useQuery({ ...createModListQuery(useStorage()), select: ({ summaries }) => summaries.length }).data;
}

/** Keeps the list loaded without ever rendering its caller. Returns a function that reads it. */
export function useGetModList(): () => ModList | undefined {
    const queryClient = useQueryClient();
    const query = createModListQuery(useStorage());
    useQuery({ ...query, notifyOnChangeProps: [] });
    return () => queryClient.getQueryData(query.queryKey);
}

function createModListQuery(storage: Storage) {
    return queryOptions({ queryKey: queryKeys.modList, queryFn: () => listModsWithDrafts(storage) });
}

function sortModList(modList: ModList): ModList {
    return { ...modList, summaries: orderBy(modList.summaries, ['updatedAt'], ['desc']) };
}
