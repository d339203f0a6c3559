import type { Craftable } from '@/core/mod/recipe/craftable';

import type { CompileContext } from '../compileContext';

/** `name` has no namespace and `identifier` has one. `fileName` is the name of each of the element's JSON files. */
type ElementNames = { name: string; identifier: string; fileName: string };

export function getElementNames({ id }: Craftable, { namespace, getName }: CompileContext): ElementNames {
    const name = getName(id);
    return { name, identifier: `${namespace}:${name}`, fileName: `${namespace}_${name}.json` };
}
