import { readFileSync } from 'node:fs';

import { once } from 'es-toolkit';

import { findNestedValues } from './json';

const TRIE_END_KEY = '±';

// No npm package ships `sound_definitions.json`. Creator Tools' index of the vanilla packs holds its names, in a trie.
const readVanillaNameTrie = once(() => {
    const indexPath = require.resolve('@minecraft/creator-tools/data/mci/preview.mci.json');
    return JSON.parse(readFileSync(indexPath, 'utf8')).index.trie;
});

export function* checkSounds(addon) {
    const path = 'RP/sounds.json';
    for (const event of findNestedValues(addon.getContent(path), 'events').flatMap(Object.values)) {
        const name = event.sound ?? event;
        // As in vanilla's `sounds.json`, an empty name silences the event.
        if (name !== '') yield* checkSoundName(path, name);
    }
}

export function* checkSoundName(path, name) {
    if (!hasTrieKey(readVanillaNameTrie(), name)) yield `${path}: unknown sound ${name}`;
}

function hasTrieKey(node, key) {
    if (Array.isArray(node)) return key === '';
    if (key === '') return TRIE_END_KEY in node;
    return Object.keys(node).some(
        (prefix) => key.startsWith(prefix) && hasTrieKey(node[prefix], key.slice(prefix.length)),
    );
}
