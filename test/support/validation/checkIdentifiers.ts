export function* checkIdentifiers(addon) {
    const { namespace } = addon;
    const namespacedPattern = new RegExp(
        `^(?=[a-z])(${namespace}:[a-z]|(geometry|animation|controller\\.render)\\.${namespace}\\.)[a-z0-9_.]*$`,
    );
    const seenKeys = new Set();
    for (const { path, rootKey, id } of [...addon.listDefinitions(''), ...listKeyedDefinitions(addon)]) {
        if (!namespacedPattern.test(id)) {
            yield `${path}: identifier must be lowercase, start with a letter and use the namespace ${namespace}, got ${id}`;
        }
        // The three kinds of recipe share one set of identifiers.
        const key = `${rootKey.replace(/recipe_\w+/, 'recipe')} ${id}`;
        if (seenKeys.has(key)) yield `${path}: duplicate identifier ${id}`;
        seenKeys.add(key);
    }
}

function listKeyedDefinitions(addon) {
    return ['animations', 'render_controllers'].flatMap((rootKey) =>
        addon
            .listFiles(`RP/${rootKey}/`)
            .flatMap(({ path, content }) => Object.keys(content[rootKey]).map((id) => ({ path, rootKey, id }))),
    );
}
