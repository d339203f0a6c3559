import { findNestedValues } from './json';

const MAX_PATH_LENGTH = 80;
const ICON_SIZES = [2, 4, 8, 16, 32, 64, 128, 256];

// The game keeps these per pack or merges them by key. Any other path replaces the same path of a lower pack.
const SHARED_PATH_PATTERNS = [
    /^[BR]P\/(manifest\.json|pack_icon\.png)$/,
    /^BP\/(functions\/tick\.json$|scripts\/)/,
    /^RP\/(sounds|blocks|texts\/languages|textures\/(item|terrain)_texture)\.json$/,
    /^RP\/texts\/en_US\.lang$/,
];

// A file's `format_version` selects its parser, so each kind of file is checked against one parser's forms.
const FORMAT_VERSIONS = [
    [/^BP\/(entities|items|blocks)\//, ['1.21.90']],
    [/^BP\/recipes\//, ['1.20.10']],
    [/^BP\/worldgen\//, ['1.21.100']],
    [/^RP\/(entity|attachables)\//, ['1.10.0']],
    [/^RP\/models\//, ['1.12.0', '1.16.0']],
    [/^(BP\/spawn_rules|RP\/animations|RP\/render_controllers)\//, ['1.8.0']],
    [/^RP\/blocks\.json$/, ['1.21.40']],
];

export function* checkPaths({ files, namespace }) {
    for (const { archivePath, path } of files) {
        if (archivePath.length > MAX_PATH_LENGTH) {
            yield `${path}: path must have at most ${MAX_PATH_LENGTH} characters, got ${archivePath.length}`;
        }
        if (!/^[a-z0-9_./]+$/.test(archivePath.replace('en_US.lang', ''))) {
            yield `${path}: path must be lowercase ASCII`;
        }
        if (!path.includes(namespace) && !SHARED_PATH_PATTERNS.some((pattern) => pattern.test(path))) {
            yield `${path}: path lacks the namespace ${namespace}, so it can override a vanilla or third-party file`;
        }
    }
}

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

export function* checkFormatVersions(addon) {
    for (const { path, content } of addon.listFiles('', '.json')) {
        const versions = FORMAT_VERSIONS.find(([pattern]) => pattern.test(path))?.[1];
        if (versions && !versions.includes(content.format_version)) {
            yield `${path}: format_version must be ${versions.join(' or ')}, got ${content.format_version}`;
        }
    }
}

export function* checkExperimentalFlags(addon) {
    for (const { path, content } of addon.listFiles('BP/', '.json')) {
        if (content.use_beta_features || findNestedValues(content, 'is_experimental').includes(true)) {
            yield `${path}: use_beta_features and is_experimental need an experimental toggle`;
        }
    }
}

export function* checkPackIcons(addon) {
    for (const { path, content } of addon.listFiles('', '/pack_icon.png')) {
        const { width, height } = content;
        if (width !== height || !ICON_SIZES.includes(width)) {
            yield `${path}: icon must be square with a power of two up to 256, got ${width}x${height}`;
        }
    }
}

export function* checkLangFile(addon) {
    for (const { path, content } of addon.listFiles('RP/texts/en_US.lang')) {
        const seenKeys = new Set();
        for (const line of content.split('\n').filter(Boolean)) {
            if (!/^[\w.:]+=.+$/.test(line)) yield `${path}: line must be key=value, got ${JSON.stringify(line)}`;
            const [key] = line.split('=');
            if (seenKeys.has(key)) yield `${path}: duplicate .lang key ${key}`;
            seenKeys.add(key);
        }
        if (!addon.getContent('RP/texts/languages.json')?.includes('en_US')) {
            yield `${path}: texts/languages.json must list en_US`;
        }
    }
}
