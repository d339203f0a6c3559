import { memoize, once } from 'es-toolkit';

import { findNestedValues, listNestedEntries } from './json';
import { readCreatorToolsResource } from './vanillaData';

// Blockception's schemas describe these names but also accept any other, so the names are read out of them.

export const getFilterTestNames = once(() => {
    const schema = readCreatorToolsResource('schemas/behavior/entities/entities');
    return new Set(findNestedValues(schema, 'test').map((testSchema) => testSchema.const));
});

/** Returns the component names of `directory`: `items` or `blocks`. */
export const getComponentNames = memoize((directory) => {
    const schema = readCreatorToolsResource(`schemas/behavior/${directory}/${directory}`);
    return new Set(
        listNestedEntries(schema)
            .map(([key]) => key)
            .filter((key) => key.startsWith('minecraft:')),
    );
});
