import { listHeldKeys } from '@/core/mod/structure/keyEdits';
import type { Chest, Structure } from '@/core/mod/structure/structureSchema';

import type { StructureScope } from './structureScope';
import { buildLootEntry } from '../buildLootTable';
import type { CompileContext } from '../compileContext';
import type { PackContent } from '../packContent';

export function compileChests({ floors }: Structure, scope: StructureScope, context: CompileContext): PackContent {
    function buildChestTable({ id, rollCount, lootEntries }: Chest): object {
        const entries = lootEntries.map((entry) => buildLootEntry(entry, entry.weight, context));
        // A pool with one entry and one roll always yields that entry.
        const keyPools = listHeldKeys(floors, id).map((color) => ({
            rolls: 1,
            entries: [{ type: 'item', name: scope.qualifyName(scope.getKeyName(color)), weight: 1 }],
        }));
        return { pools: entries.length > 0 ? [...keyPools, { rolls: rollCount, entries }] : keyPools };
    }

    const chests = floors.flatMap((floor) => floor.chests);
    return {
        behaviorFiles: Object.fromEntries(
            chests.map((chest) => [scope.getChestTablePath(chest.id), buildChestTable(chest)]),
        ),
    };
}
