import { checkFilePath } from './references';
import { SCRIPT_API_VERSION } from './vanillaData';

const BEHAVIOR_PATH = 'BP/manifest.json';
const RESOURCE_PATH = 'RP/manifest.json';
const STABLE_CAPABILITIES = ['pbr'];

export function* checkManifests(addon) {
    const seenUuids = new Set();
    for (const path of [BEHAVIOR_PATH, RESOURCE_PATH]) {
        const { header, modules, capabilities = [] } = addon.getContent(path);
        for (const { uuid } of [header, ...modules]) {
            if (seenUuids.has(uuid)) yield `${path}: duplicate UUID ${uuid}`;
            seenUuids.add(uuid);
        }
        for (const capability of capabilities.filter((name) => !STABLE_CAPABILITIES.includes(name))) {
            yield `${path}: capabilities may only hold ${STABLE_CAPABILITIES}, got ${capability}`;
        }
    }
    yield* checkPackDependency(addon.getContent(BEHAVIOR_PATH), addon.getContent(RESOURCE_PATH));
    yield* checkScriptModule(addon);
}

function* checkPackDependency({ dependencies = [] }, resourceManifest) {
    const formatPack = ({ uuid, version }) => `${uuid} ${version}`;
    const expected = formatPack(resourceManifest.header);
    const actual = dependencies
        .filter(({ uuid }) => uuid)
        .map(formatPack)
        .join(' and ');
    if (actual !== expected) yield `${BEHAVIOR_PATH}: pack dependency must be ${expected}, got ${actual || 'none'}`;
    if (resourceManifest.dependencies?.length > 0) yield `${RESOURCE_PATH}: resource pack must have no dependencies`;
}

function* checkScriptModule(addon) {
    const { modules, dependencies = [] } = addon.getContent(BEHAVIOR_PATH);
    const scriptModule = modules.find(({ type }) => type === 'script');
    const apiDependencies = dependencies.filter((dependency) => dependency.module_name);
    if (!scriptModule) {
        if (apiDependencies.length > 0 || addon.listFiles('BP/scripts/').length > 0) {
            yield `${BEHAVIOR_PATH}: scripts and script dependencies need a script module`;
        }
        return;
    }
    yield* checkFilePath(addon, BEHAVIOR_PATH, `BP/${scriptModule.entry}`);
    // A beta version would need the Beta APIs experimental toggle.
    const expected = `@minecraft/server ${SCRIPT_API_VERSION}`;
    const actual = apiDependencies.map((dependency) => `${dependency.module_name} ${dependency.version}`).join(' and ');
    if (actual !== expected) yield `${BEHAVIOR_PATH}: script dependency must be ${expected}, got ${actual || 'none'}`;
}
