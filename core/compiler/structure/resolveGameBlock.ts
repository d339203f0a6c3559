import { THEME_MATERIALS } from '@/core/catalog/structures/themeMaterials';
import type { Theme } from '@/core/mod/structure/structureSchema';
import type { StructureBlock } from '@/core/structure/blocks/blockVolume';
import { rotateDirection, type Direction } from '@/core/structure/direction';

import type { StructureScope } from './structureScope';

export type GameBlock = { identifier: string; states: Record<string, string | number | boolean> };

/** By the high side of the stairs. */
const STAIRS_DIRECTIONS: Record<Direction, number> = { east: 0, west: 1, south: 2, north: 3 };
/** By the side of the supporting block. */
const LADDER_DIRECTIONS: Record<Direction, number> = { south: 2, north: 3, east: 4, west: 5 };
const FACING_UP = 1;

export function resolveGameBlock(block: StructureBlock, theme: Theme, scope: StructureScope): GameBlock {
    const materials = THEME_MATERIALS[theme];
    switch (block.type) {
        case 'wall':
        case 'corner':
        case 'floor': {
            const { name } = materials[block.type];
            return createVanillaBlock(name, name.endsWith('_log') ? { pillar_axis: 'y' } : {});
        }
        case 'air':
        case 'magma':
        case 'web':
            return createVanillaBlock(block.type);
        case 'window':
            return createVanillaBlock('glass');
        case 'chimney':
            return createVanillaBlock('cobblestone');
        case 'flag':
            return createVanillaBlock('red_wool');
        case 'flagpole':
            return createVanillaBlock('oak_fence');
        case 'lantern':
            return createVanillaBlock('lantern', { hanging: true });
        case 'tnt':
            return createVanillaBlock('tnt', { explode_bit: false });
        case 'dispenser':
            return createVanillaBlock('dispenser', { facing_direction: FACING_UP, triggered_bit: false });
        case 'pressurePlate':
            return createVanillaBlock('stone_pressure_plate', { redstone_signal: 0 });
        case 'slab':
            return createVanillaBlock(`${materials.roof.prefix}_slab`, { 'minecraft:vertical_half': 'bottom' });
        case 'stairs':
            return createVanillaBlock(`${materials.roof.prefix}_stairs`, {
                upside_down_bit: false,
                weirdo_direction: STAIRS_DIRECTIONS[block.direction],
            });
        case 'ladder':
            return createVanillaBlock('ladder', { facing_direction: LADDER_DIRECTIONS[block.direction] });
        case 'chest':
            return createVanillaBlock('chest', { 'minecraft:cardinal_direction': block.direction });
        case 'door':
            return createVanillaBlock(materials.door.name, {
                door_hinge_bit: block.isHingeFlipped,
                // The game stores the direction that is 90° clockwise from the direction of walking in.
                'minecraft:cardinal_direction': rotateDirection(block.direction, 1),
                open_bit: false,
                upper_block_bit: block.isUpperHalf,
            });
        case 'lock':
            return { identifier: scope.qualifyName(scope.getLockName(block.color)), states: {} };
        case 'hiddenTrap':
            return { identifier: scope.qualifyName(scope.getTrapName(block.kind)), states: {} };
    }
}

function createVanillaBlock(name: string, states: GameBlock['states'] = {}): GameBlock {
    return { identifier: `minecraft:${name}`, states };
}
