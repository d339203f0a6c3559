import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';

import { useStorage } from '@/context/StorageContext';
import type { Mod } from '@/core/mod/modSchema';
import type { Storage } from '@/storage/createStorage';
import { openMod } from '@/storage/openMod';

import { queryKeys } from './queryKeys';

/** The open draft of a mod. Its data is null if no mod has `modId`. An edit does not render a covered screen. */
export function useMod(modId: string) {
    return useQuery({ ...createModQuery(useStorage(), modId), subscribed: useIsFocused() });
}

/** Returns a function that resolves a mod's draft, loading it first if necessary. */
export function useFetchMod(): (modId: string) => Promise<Mod> {
    const storage = useStorage();
    const queryClient = useQueryClient();

    return useCallback(
        async (modId) => {
            const mod = await queryClient.fetchQuery(createModQuery(storage, modId));
            if (!mod) throw new Error(`modId must name a stored mod, got ${modId}`);
            return mod;
        },
        [storage, queryClient],
    );
}

function createModQuery(storage: Storage, modId: string) {
    return queryOptions({
        queryKey: queryKeys.getModKey(modId),
        async queryFn({ client }) {
            try {
                return await openMod(storage, modId);
            } catch (error) {
                // My Mods then shows the mod as damaged.
                void client.invalidateQueries({ queryKey: queryKeys.modList });
                throw error;
            }
        },
    });
}
