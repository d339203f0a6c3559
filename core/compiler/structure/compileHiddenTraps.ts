import { THEME_MATERIALS } from '@/core/catalog/structures/themeMaterials';
import {
    HIDDEN_TRAP_KINDS,
    type HiddenTrapKind,
    type Structure,
    type Theme,
} from '@/core/mod/structure/structureSchema';
import { renderHiddenTrapTexture } from '@/core/structure/mesh/blockAtlas';

import { compileStructureBlock } from './compileStructureBlock';
import type { StructureScope } from './structureScope';
import { combinePackContents } from '../combinePackContents';
import type { CompileContext } from '../compileContext';
import { compileStepPoll } from '../functions/compileStepPoll';
import { formatRawText } from '../functions/rawText';
import type { PackContent } from '../packContent';

const TRAP_COMPONENTS = { 'minecraft:destructible_by_mining': { seconds_to_destroy: 1.5 } };

/** A hidden trap is a block that looks like the floor and reacts to players only. */
export function compileHiddenTraps(
    { theme, floors }: Structure,
    scope: StructureScope,
    { namespace, translate }: CompileContext,
): PackContent {
    const traps = floors.flatMap((floor) => floor.traps);
    const usedKinds = HIDDEN_TRAP_KINDS.filter((kind) => traps.some((trap) => trap.kind === kind));
    return combinePackContents(
        usedKinds.flatMap((kind) => {
            const name = scope.getTrapName(kind);
            const displayName = translate(`structure.trap.${kind}`);
            const commands = [
                `titleraw @s actionbar ${formatRawText(translate('game.structure.trapFired', { trapName: displayName }))}`,
                'playsound random.click @s ~ ~ ~',
                ...buildTrapCommands(kind, theme),
            ];
            return [
                compileStructureBlock(
                    { name, displayName, texture: renderHiddenTrapTexture(theme), components: TRAP_COMPONENTS },
                    namespace,
                ),
                compileStepPoll({ name: kind, blockId: scope.qualifyName(name), commands }, scope),
            ];
        }),
    );
}

function buildTrapCommands(kind: HiddenTrapKind, theme: Theme): string[] {
    switch (kind) {
        case 'spikes':
            return ['effect @s instant_damage 1 0'];
        case 'poison':
            return ['effect @s poison 6 0'];
        case 'freeze':
            return ['effect @s slowness 5 3'];
        case 'ambush':
            return [
                'summon minecraft:zombie ~ ~ ~',
                'summon minecraft:zombie ~ ~ ~',
                // Summoned mobs never despawn, so this trap fires only once.
                `setblock ~ ~-0.1 ~ minecraft:${THEME_MATERIALS[theme].floor.name}`,
            ];
    }
}
