import { deriveUuid } from '@/core/mod/deriveUuid';
import { formatVersion } from '@/core/mod/version';

import type { CompileContext } from './compileContext';
import type { PackContent } from './packContent';
import { sanitizeText } from './sanitizeText';
import { SCRIPT_ENTRY_PATH } from './script/compileScript';

const MANIFEST_FORMAT_VERSION = 2;
const MIN_ENGINE_VERSION = [1, 26, 20];
const SCRIPT_API_DEPENDENCY = { module_name: '@minecraft/server', version: '2.6.0' };

export function compileManifests({ mod, namespace }: CompileContext, hasScript: boolean): PackContent {
    const { version, behaviorPackUuid, resourcePackUuid } = mod;
    const header = {
        // The version tells a player which of several imported copies is the newest.
        name: `${sanitizeText(mod.name) || namespace} ${formatVersion(version)}`,
        description: sanitizeText(mod.description),
        version,
        min_engine_version: MIN_ENGINE_VERSION,
    };

    function createModule(type: string, packUuid: string) {
        return { type, uuid: deriveUuid(packUuid, type), version };
    }

    const scriptModule = {
        ...createModule('script', behaviorPackUuid),
        language: 'javascript',
        entry: SCRIPT_ENTRY_PATH,
    };
    const behaviorManifest = {
        format_version: MANIFEST_FORMAT_VERSION,
        header: { ...header, uuid: behaviorPackUuid },
        modules: [createModule('data', behaviorPackUuid), ...(hasScript ? [scriptModule] : [])],
        // One direction only: a dependency cycle is reported to fail on import.
        dependencies: [{ uuid: resourcePackUuid, version }, ...(hasScript ? [SCRIPT_API_DEPENDENCY] : [])],
        metadata: { product_type: 'addon' },
    };
    const resourceManifest = {
        format_version: MANIFEST_FORMAT_VERSION,
        header: { ...header, uuid: resourcePackUuid, pack_scope: 'world' },
        modules: [createModule('resources', resourcePackUuid)],
        // Without this capability, activating the pack turns Vibrant Visuals off.
        capabilities: ['pbr'],
        metadata: { product_type: 'addon' },
    };
    return {
        behaviorFiles: { 'manifest.json': behaviorManifest },
        resourceFiles: { 'manifest.json': resourceManifest },
    };
}
