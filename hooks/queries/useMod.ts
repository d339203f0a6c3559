import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Mod } from '@/core/mod/modSchema';
import type { FileStore } from '@/services/FileStore';
import { deleteUnusedTextures } from '@/storage/deleteUnusedTextures';
import { loadMod } from '@/storage/loadMod';

import { queryKeys } from './queryKeys';

/** The open draft of a mod. Its data is null if no mod has `modId`. */
export function useMod(modId: string) {
    return useQuery(createModQuery(useServices().fileStore, modId));
}

/** Returns a function that resolves a mod's draft, loading it first if necessary. */
export function useFetchMod(): (modId: string) => Promise<Mod> {
    const { fileStore } = useServices();
    const queryClient = useQueryClient();

    return useCallback(
        async (modId) => {
            const mod = await queryClient.fetchQuery(createModQuery(fileStore, modId));
            if (!mod) throw new Error(`modId must name a stored mod, got ${modId}`);
            return mod;
        },
        [fileStore, queryClient],
    );
}

function createModQuery(fileStore: FileStore, modId: string) {
    return queryOptions({
        queryKey: queryKeys.getModKey(modId),
        async queryFn() {
            const mod = await loadMod(fileStore, modId);
            if (mod) await deleteUnusedTextures(fileStore, modId);
            return mod;
        },
    });
}
