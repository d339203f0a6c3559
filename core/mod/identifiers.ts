// In this module a name is an identifier without its namespace, never a display name.

import type { ModElement } from './elementSchema';
import type { Mod } from './modSchema';

const MAX_NAMESPACE_SLUG_LENGTH = 8;
const NAMESPACE_SUFFIX_LENGTH = 6;
const MAX_ELEMENT_NAME_LENGTH = 16;
const MIN_SLUG_LENGTH = 2;

/** The suffixes of the identifiers that an element owns besides its own. The game adds `spawn_egg` itself. */
const DERIVED_ROLES = [
    'spawn_egg',
    'projectile',
    'explosion',
    'marker',
    'placer',
    'key',
    'lock',
    'trap',
    'chest',
] as const;
const DERIVED_SUFFIX_PATTERN = new RegExp(`_(${DERIVED_ROLES.join('|')})\\d*$`);
const RESERVED_NAMES = ['spawn_marker', 'resident_marker'];

/** Returns the name of something that the element `name` owns, such as `dragon_projectile` or `house_chest2`. */
export function deriveName(name: string, role: (typeof DERIVED_ROLES)[number], index?: number): string {
    return `${name}_${role}${index ?? ''}`;
}

/** The suffix keeps equal and non-Latin mod names from colliding in one world. */
export function getNamespaceSuffix(mod: Mod): string {
    return mod.behaviorPackUuid.slice(0, NAMESPACE_SUFFIX_LENGTH).toLowerCase();
}

export function getNamespace(mod: Mod): string {
    if (mod.exportedNamespace !== null) return mod.exportedNamespace;

    const slug = createSlug(mod.name).replaceAll('_', '').slice(0, MAX_NAMESPACE_SLUG_LENGTH);
    // The game reserves the namespaces `minecraft` and `minecon`.
    const isUsable = slug.length >= MIN_SLUG_LENGTH && !slug.startsWith('minec');
    return `${isUsable ? slug : 'mod'}_${getNamespaceSuffix(mod)}`;
}

/** Returns each element's identifier without its namespace, in the order of `mod.elements`. */
export function listElementNames(mod: Mod): string[] {
    const usedNames = new Set<string>();
    // Holds `dragon` once `dragon_key` is used, because an element `dragon` could derive that name.
    const usedOwnerNames = new Set<string>();

    function reserveName(name: string): string {
        usedNames.add(name);
        usedOwnerNames.add(getOwnerName(name));
        return name;
    }

    function findFreeName(element: ModElement): string {
        const slug = createSlug(element.displayName);
        const stem = slug.length >= MIN_SLUG_LENGTH ? slug : element.kind.toLowerCase();
        let name = appendSuffix(stem, '');
        for (let number = 2; isNameUsed(name); number++) name = appendSuffix(stem, `_${number}`);
        return name;
    }

    function isNameUsed(name: string): boolean {
        return usedNames.has(name) || usedOwnerNames.has(name) || usedNames.has(getOwnerName(name));
    }

    const frozenNames = mod.elements.flatMap(({ exportedName }) => exportedName ?? []);
    for (const name of [...RESERVED_NAMES, ...frozenNames]) reserveName(name);
    return mod.elements.map((element) => element.exportedName ?? reserveName(findFreeName(element)));
}

/** Stores the current identifiers, because a saved world loses whatever has an identifier that later changes. */
export function freezeIdentifiers(mod: Mod): Mod {
    const names = listElementNames(mod);
    return {
        ...mod,
        exportedNamespace: getNamespace(mod),
        elements: mod.elements.map((element, index) => ({ ...element, exportedName: names[index] })),
    };
}

/** Returns the name from which `name` would be derived, or `name` itself if it has no derived suffix. */
function getOwnerName(name: string): string {
    return name.replace(DERIVED_SUFFIX_PATTERN, '');
}

/** Reduces `text` to lowercase ASCII words joined by `_`. The game rejects an identifier with a leading digit. */
function createSlug(text: string): string {
    const unaccentedText = text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
    return unaccentedText
        .toLowerCase()
        .replace(/[^a-z0-9]+/g, '_')
        .replace(/^[0-9_]+|_$/g, '');
}

function appendSuffix(stem: string, suffix: string): string {
    return stem.slice(0, MAX_ELEMENT_NAME_LENGTH - suffix.length).replace(/_$/, '') + suffix;
}
