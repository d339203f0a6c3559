import { createUniqueName } from '@/core/mod/displayNames';

import { useGetModList } from './queries/useModList';

/** Returns a function that numbers a name if one of the user's mods already has it. */
export function useUniqueModName(): (name: string) => string {
    const getModList = useGetModList();
    return (name) => createUniqueName(name, getModList()?.summaries.map((summary) => summary.name) ?? []);
}
