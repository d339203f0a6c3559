import { qualifyId, VANILLA_BLOCK_IDS, VANILLA_ENTITY_IDS, VANILLA_ITEM_IDS } from './vanillaData';

const DEFAULT_STACK_SIZE = 64;

/** Indexes the decoded `files` of one or more add-ons by what they define. */
export function indexAddon(files) {
    const contentsByPath = new Map(files.map(({ path, content }) => [path, content]));
    const listFiles = (prefix, suffix = '') =>
        files.filter(({ path }) => path.startsWith(prefix) && path.endsWith(suffix));

    /** Returns `{ path, rootKey, id, definition }` for each file under `prefix` that declares an identifier. */
    const listDefinitions = (prefix) => listFiles(prefix, '.json').flatMap(readDefinitions);
    const indexDefinitions = (prefix) => new Map(listDefinitions(prefix).map((entry) => [entry.id, entry]));
    const indexFiles = (prefix, suffix) =>
        new Map(listFiles(prefix, suffix).map((file) => [file.path.slice(prefix.length, -suffix.length), file]));

    const entities = indexDefinitions('BP/entities/');
    const items = indexDefinitions('BP/items/');
    const blocks = indexDefinitions('BP/blocks/');
    const functions = indexFiles('BP/functions/', '.mcfunction');
    const structures = indexFiles('BP/structures/', '.mcstructure');

    const isSpawnEgg = (id) =>
        Boolean(entities.get(id.match(/^(.+)_spawn_egg$/)?.[1])?.definition.description.is_spawnable);

    return {
        files,
        namespace: findNamespace([...listDefinitions('BP/').map(({ id }) => id), ...functions.keys()]),
        entities,
        items,
        blocks,
        functions,
        langEntries: new Map(listFiles('RP/texts/en_US.lang').flatMap(({ content }) => parseLangFile(content))),
        listFiles,
        listDefinitions,
        indexDefinitions,
        getContent: (path) => contentsByPath.get(path),
        getStructure: (id) => structures.get(id.replace(':', '/'))?.content,
        hasFile: (path) => contentsByPath.has(path),
        hasEntity: (id) => entities.has(id) || VANILLA_ENTITY_IDS.has(qualifyId(id)),
        hasBlock: (id) => blocks.has(id) || VANILLA_BLOCK_IDS.has(qualifyId(id)),
        hasItem: (id) => items.has(id) || blocks.has(id) || isSpawnEgg(id) || VANILLA_ITEM_IDS.has(qualifyId(id)),
        /** Mojang's metadata has no stack sizes, so every vanilla item gets the default. */
        getStackSize(id) {
            const component = items.get(id)?.definition.components['minecraft:max_stack_size'];
            return component?.value ?? component ?? DEFAULT_STACK_SIZE;
        },
    };
}

function readDefinitions({ path, content }) {
    return Object.entries(content).flatMap(([rootKey, value]) =>
        [value]
            .flat()
            .filter((definition) => definition?.description?.identifier !== undefined)
            .map((definition) => ({ path, rootKey, id: definition.description.identifier, definition })),
    );
}

function findNamespace(ids) {
    return ids.map((id) => id.split(/[:/]/)[0]).find((namespace) => namespace !== 'minecraft');
}

function parseLangFile(text) {
    return [...text.matchAll(/^([^=#\n]+)=(.*)$/gm)].map(([, key, value]) => [key, value]);
}
