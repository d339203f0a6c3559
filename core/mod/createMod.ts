import { MOD_FORMAT_VERSION, type Mod } from './modSchema';

export type IdGenerator = () => string;

export function createMod(name: string, createdAt: Date, generateId: IdGenerator): Mod {
    return {
        formatVersion: MOD_FORMAT_VERSION,
        id: generateId(),
        name,
        description: '',
        exportedNamespace: null,
        behaviorPackUuid: generateId(),
        resourcePackUuid: generateId(),
        version: [1, 0, 0],
        icon: null,
        givesItemsOnJoin: true,
        status: 'draft',
        createdAt: createdAt.toISOString(),
        updatedAt: createdAt.toISOString(),
        elements: [],
    };
}

/** Copies the content of `source` under new pack UUIDs and a new namespace, so that a world can hold both. */
export function createModCopy(source: Mod, name: string, createdAt: Date, generateId: IdGenerator): Mod {
    return {
        ...createMod(name, createdAt, generateId),
        description: source.description,
        icon: source.icon,
        givesItemsOnJoin: source.givesItemsOnJoin,
        elements: source.elements.map((element) => ({ ...element, exportedName: null })),
    };
}
