import { deriveName } from '@/core/mod/identifiers';
import {
    HIDDEN_TRAP_KINDS,
    LOCK_COLORS,
    type HiddenTrapKind,
    type LockColor,
    type Structure,
} from '@/core/mod/structure/structureSchema';
import type { Direction } from '@/core/structure/direction';
import { CELL_COUNT } from '@/core/structure/grid';
import { listKeyHolders } from '@/core/structure/reachability';

import { getLootTablePath } from '../buildLootTable';
import type { CompileContext } from '../compileContext';
import { createFunctionScope, type FunctionScope } from '../functions/functionScope';

export const RESIDENT_MARKER_NAME = 'resident_marker';

/** Names everything that one structure exports. A name is an identifier without its namespace. */
export type StructureScope = FunctionScope & {
    name: string;
    qualifyName: (name: string) => string;
    /** Names the structure file that a player who faces `direction` gets. */
    getRotatedName: (direction: Direction) => string;
    getKeyName: (color: LockColor) => string;
    getLockName: (color: LockColor) => string;
    getTrapName: (kind: HiddenTrapKind) => string;
    getChestTablePath: (chestId: string) => string;
    getResidentTag: (residentId: string) => string;
    /** Numbers a chest or a resident by its cell, so that other edits do not affect copies in saved worlds. */
    getLocationIndex: (holderId: string) => number;
};

export function createStructureScope(
    { id, floors }: Structure,
    { namespace, getName }: CompileContext,
): StructureScope {
    const name = getName(id);
    const functionScope = createFunctionScope(namespace, name);
    const holdersById = new Map(listKeyHolders(floors).map((holder) => [holder.id, holder]));

    function getLocationIndex(holderId: string): number {
        const holder = holdersById.get(holderId);
        if (!holder) throw new Error(`holderId must name a chest or a resident of ${name}, got ${holderId}`);
        return holder.floorIndex * CELL_COUNT + holder.cellIndex;
    }

    return {
        ...functionScope,
        name,
        getLocationIndex,
        qualifyName: (localName) => `${namespace}:${localName}`,
        getRotatedName: (direction) => `${name}_${direction}`,
        getKeyName: (color) => deriveName(name, 'key', LOCK_COLORS.indexOf(color)),
        getLockName: (color) => deriveName(name, 'lock', LOCK_COLORS.indexOf(color)),
        getTrapName: (kind) => deriveName(name, 'trap', HIDDEN_TRAP_KINDS.indexOf(kind)),
        getChestTablePath: (chestId) =>
            getLootTablePath(namespace, deriveName(name, 'chest', getLocationIndex(chestId))),
        getResidentTag: (residentId) => functionScope.getStateName(`resident_${getLocationIndex(residentId)}`),
    };
}
