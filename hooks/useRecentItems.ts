import { uniq } from 'es-toolkit/array/uniq';

import { RECENT_ITEM_IDS_SETTING } from '@/storage/settings';

import { useWriteSetting } from './mutations/useWriteSetting';
import { useSetting } from './queries/useSetting';

const MAX_RECENT_ITEM_COUNT = 24;
const NO_IDS: string[] = [];

/** The `id`s of the references that the user picked last, in any mod, newest first. */
export function useRecentItems() {
    const recentItemIds = useSetting(RECENT_ITEM_IDS_SETTING) ?? NO_IDS;
    const { mutate: writeItemIds } = useWriteSetting(RECENT_ITEM_IDS_SETTING);

    function addRecentItem(itemId: string): void {
        writeItemIds(uniq([itemId, ...recentItemIds]).slice(0, MAX_RECENT_ITEM_COUNT));
    }

    return { recentItemIds, addRecentItem };
}
