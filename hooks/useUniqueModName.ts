import { createUniqueName } from '@/core/mod/names';

import { useModList } from './queries/useModList';

/** Returns a function that numbers a name if one of the user's mods already has it. */
export function useUniqueModName(): (name: string) => string {
    const summaries = useModList().data?.summaries ?? [];
    const existingNames = summaries.map(({ name }) => name);
    return (name) => createUniqueName(name, existingNames);
}
