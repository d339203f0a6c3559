import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { uniq } from 'es-toolkit';

import { useServices } from '@/context/ServicesContext';

const SETTING_KEY = 'recentItemIds';
const QUERY_KEY = [SETTING_KEY];
const SEPARATOR = ',';
const MAX_RECENT_ITEM_COUNT = 24;
const NO_IDS: string[] = [];

/** The `id`s of the references that the user picked last, in any mod, newest first. */
export function useRecentItems() {
    const { settingsStore } = useServices();
    const queryClient = useQueryClient();
    const { data: recentItemIds = NO_IDS } = useQuery({
        queryKey: QUERY_KEY,
        queryFn: async () => (await settingsStore.getItem(SETTING_KEY))?.split(SEPARATOR) ?? NO_IDS,
    });
    const { mutate: saveIds } = useMutation({
        mutationFn: (itemIds: string[]) => settingsStore.setItem(SETTING_KEY, itemIds.join(SEPARATOR)),
    });

    function addRecentItem(itemId: string): void {
        const itemIds = uniq([itemId, ...recentItemIds]).slice(0, MAX_RECENT_ITEM_COUNT);
        queryClient.setQueryData(QUERY_KEY, itemIds);
        saveIds(itemIds);
    }

    return { recentItemIds, addRecentItem };
}
