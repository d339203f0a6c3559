import { posix } from 'node:path';

import { memoize } from 'es-toolkit';
import { transformSync } from 'esbuild';

/** Converts the ES module `source` to CommonJS. Throws when it does not parse. */
export const convertToCommonJs = memoize((source) => transformSync(source, { format: 'cjs' }).code);

/** Returns the path of the pack file that `importerPath` imports as `specifier`, or undefined when there is none. */
export function resolveImport(addon, importerPath, specifier) {
    if (!specifier.startsWith('.')) return undefined;
    const path = posix.join(posix.dirname(importerPath), specifier);
    return [path, `${path}.js`].find((candidate) => candidate.endsWith('.js') && addon.hasFile(candidate));
}
