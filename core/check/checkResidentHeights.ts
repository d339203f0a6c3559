import { calculateCollisionBox } from '@/core/compiler/mob/behavior/collisionBox';
import { measureModel } from '@/core/compiler/mob/measureModel';
import { createElementEdit } from '@/core/mod/elementEdits';
import { isMob } from '@/core/mod/mob/isMob';
import { findModMob } from '@/core/mod/mob/mobReference';
import { SCALE_RANGE, type Mob } from '@/core/mod/mob/mobSchema';
import type { Mod } from '@/core/mod/modSchema';
import { snapToRange } from '@/core/mod/numberRange';
import { formatCellField } from '@/core/mod/structure/cellField';
import type { Structure } from '@/core/mod/structure/structureSchema';
import { FLOOR_HEIGHT } from '@/core/structure/blocks/blockVolume';
import { detectRooms, isCovered } from '@/core/structure/rooms';

import { createWarning } from './createProblem';
import type { ElementProblem } from './problem';

const ROOM_HEIGHT_BLOCKS = FLOOR_HEIGHT - 1;

/** The `minecraft:collision_box` of each is 4 blocks tall. */
const TALL_VANILLA_MOB_IDS = ['minecraft:ender_dragon', 'minecraft:ghast', 'minecraft:happy_ghast'];

/** Warns of each resident that would be stuck in the ceiling of its room. */
export function checkResidentHeights({ floors }: Structure, mod: Mod): ElementProblem[] {
    return floors.flatMap(({ tiles, residents }, floorIndex) =>
        residents.flatMap(({ cellIndex, mob: reference }) => {
            const mob = findModMob(reference, mod);
            const isTooTall = mob
                ? calculateHeightBlocks(mob) > ROOM_HEIGHT_BLOCKS
                : TALL_VANILLA_MOB_IDS.includes(reference.id);
            if (!isTooTall || !isCovered(detectRooms(tiles), cellIndex)) return [];

            return {
                ...createWarning('structure.tallResident', formatCellField({ floorIndex, cellIndex })),
                values: { floorNumber: floorIndex + 1 },
                fix: mob && createScaleFix(mob),
            };
        }),
    );
}

function calculateHeightBlocks(mob: Mob): number {
    return calculateCollisionBox(mob, measureModel(mob.model.parts)).height * mob.scale;
}

function createScaleFix(mob: Mob): ElementProblem['fix'] {
    const { step } = SCALE_RANGE;
    const maxScale = (mob.scale * ROOM_HEIGHT_BLOCKS) / calculateHeightBlocks(mob);
    const scale = snapToRange(Math.floor(maxScale / step) * step, SCALE_RANGE);
    return {
        labelId: 'problem.structure.tallResident.fix',
        edit: createElementEdit(mob.id, isMob, (draft) => Object.assign(draft, { scale })),
    };
}
