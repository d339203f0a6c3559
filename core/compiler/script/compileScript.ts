import { PACK_SCRIPT } from '@/assets/generated/packScript';
import type { ScriptData } from '@/pack-script/scriptData';

import type { PackContent } from '../packContent';

export const SCRIPT_ENTRY_PATH = 'scripts/main.js';

/** Compiles the fixed pack script and the module that holds the mod's data, if `content` needs them. */
export function compileScript({ scriptData }: PackContent, namespace: string): PackContent {
    if (!scriptData) return {};

    const modData: ScriptData = { namespace, shieldIds: [], triggers: [], clockObjective: null, ...scriptData };
    return {
        behaviorFiles: {
            [SCRIPT_ENTRY_PATH]: PACK_SCRIPT,
            'scripts/mod_data.js': `export const modData = ${JSON.stringify(modData)};\n`,
        },
    };
}
