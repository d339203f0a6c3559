import { deriveUuid } from '@/core/mod/deriveUuid';
import { formatVersion } from '@/core/mod/version';

import type { CompileContext } from './compileContext';
import type { PackContent } from './packContent';
import { sanitizeText } from './sanitizeText';

const MANIFEST_FORMAT_VERSION = 2;
const MIN_ENGINE_VERSION = [1, 26, 20];

export function compileManifests({ mod, namespace }: CompileContext): PackContent {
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

    const behaviorManifest = {
        format_version: MANIFEST_FORMAT_VERSION,
        header: { ...header, uuid: behaviorPackUuid },
        modules: [createModule('data', behaviorPackUuid)],
        // One direction only: a dependency cycle is reported to fail on import.
        dependencies: [{ uuid: resourcePackUuid, version }],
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
