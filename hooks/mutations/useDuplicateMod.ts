import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import { queryKeys } from '@/hooks/queries/queryKeys';
import { useFetchMod } from '@/hooks/queries/useMod';
import { useUniqueModName } from '@/hooks/useUniqueModName';
import { duplicateMod } from '@/storage/duplicateMod';

export function useDuplicateMod() {
    const { generateId } = useServices();
    const storage = useStorage();
    const queryClient = useQueryClient();
    const fetchMod = useFetchMod();
    const createUniqueModName = useUniqueModName();

    return useMutation({
        async mutationFn(modId: string) {
            const source = await fetchMod(modId);
            return duplicateMod(storage, source, createUniqueModName(source.name), generateId);
        },
        onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.modList }),
    });
}
