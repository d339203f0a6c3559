import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import { createModCopy } from '@/core/mod/createMod';
import { queryKeys } from '@/hooks/queries/queryKeys';
import { useFetchMod } from '@/hooks/queries/useMod';
import { useUniqueModName } from '@/hooks/useUniqueModName';
import { saveMod } from '@/storage/saveMod';

export function useDuplicateMod() {
    const services = useServices();
    const { textureStore } = useStorage();
    const queryClient = useQueryClient();
    const fetchMod = useFetchMod();
    const createUniqueModName = useUniqueModName();

    return useMutation({
        async mutationFn(modId: string) {
            const source = await fetchMod(modId);
            const copy = createModCopy(source, createUniqueModName(source.name), new Date(), services.generateId);
            await saveMod(services, copy, (texture) => textureStore.loadPng(source.id, texture));
            return copy;
        },
        onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.modList }),
    });
}
