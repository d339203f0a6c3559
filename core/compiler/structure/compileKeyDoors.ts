import { renderSprite } from '@/core/catalog/sprites/sprite';
import { createKeySprite, createLockSprite } from '@/core/catalog/structures/structureSprites';
import { listKeyDoors } from '@/core/mod/structure/keyEdits';
import type { LockColor, Structure } from '@/core/mod/structure/structureSchema';
import { encodePng } from '@/core/paint/png';

import { compileStructureBlock } from './compileStructureBlock';
import type { StructureScope } from './structureScope';
import { combinePackContents } from '../combinePackContents';
import type { CompileContext } from '../compileContext';
import { formatRawText } from '../functions/rawText';
import { compileItemDefinition } from '../item/compileItemDefinition';
import type { PackContent } from '../packContent';

const ADJACENT_OFFSETS = ['~1 ~ ~', '~-1 ~ ~', '~ ~ ~1', '~ ~ ~-1'];
// A door has only one key, which must outlast the way back after a death (bedrock-wiki, items/item-components.md).
const KEY_COMPONENTS = { 'minecraft:glint': true, 'minecraft:should_despawn': false };
const LOCK_COMPONENTS = { 'minecraft:destructible_by_mining': false, 'minecraft:destructible_by_explosion': false };

/** A key door is two lock blocks. They disappear, with the key, when a player who carries it walks up to them. */
export function compileKeyDoors(structure: Structure, scope: StructureScope, context: CompileContext): PackContent {
    const { namespace, translate } = context;
    const formatOwnedName = (itemName: string) =>
        translate('game.structure.ownedName', { itemName, name: context.getDisplayName(structure) });

    return combinePackContents(
        listKeyDoors(structure.floors).flatMap(({ color }) => {
            const key = {
                name: scope.getKeyName(color),
                displayName: formatOwnedName(translate('structure.key.name', { color })),
                texturePng: encodePng(renderSprite(createKeySprite(color))),
            };
            const lock = {
                name: scope.getLockName(color),
                displayName: formatOwnedName(translate('structure.keyDoor.name', { color })),
                texture: renderSprite(createLockSprite(color)),
                components: LOCK_COMPONENTS,
            };
            return [
                compileItemDefinition({ ...key, menuCategory: 'items', components: KEY_COMPONENTS }, namespace),
                compileStructureBlock(lock, namespace),
                compileUnlocking(color, translate('game.structure.locked', { keyName: key.displayName }), scope),
            ];
        }),
    );
}

function compileUnlocking(color: LockColor, lockedMessage: string, scope: StructureScope): PackContent {
    const keyId = scope.qualifyName(scope.getKeyName(color));
    const lockId = scope.qualifyName(scope.getLockName(color));
    const checkPath = scope.getFunctionPath(`check_${color}`);
    return {
        tickCommands: ADJACENT_OFFSETS.map(
            (offset) => `execute as @a at @s positioned ${offset} if block ~ ~ ~ ${lockId} run function ${checkPath}`,
        ),
        behaviorFiles: scope.createFunctionFiles({
            [`check_${color}`]: [
                `titleraw @s[hasitem={item=${keyId},quantity=0}] actionbar ${formatRawText(lockedMessage)}`,
                `execute if entity @s[hasitem={item=${keyId}}] run function ${scope.getFunctionPath(`unlock_${color}`)}`,
            ],
            [`unlock_${color}`]: [
                `fill ~ ~-1 ~ ~ ~1 ~ minecraft:air replace ${lockId}`,
                `clear @s ${keyId} -1 1`,
                'playsound open.iron_door @a[r=12] ~ ~ ~',
            ],
        }),
    };
}
