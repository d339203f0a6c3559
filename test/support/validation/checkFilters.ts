import { findNestedValues } from './json';
import { getFilterTestNames } from './schemaNames';

export function* checkFilters(addon) {
    for (const { path, definition } of addon.listDefinitions('BP/')) {
        for (const name of findNestedValues(definition, 'test')) {
            if (!getFilterTestNames().has(name)) yield `${path}: unknown filter test ${name}`;
        }
    }
}
