import type { IdGenerator } from '@/core/mod/createMod';
import { createVanillaReference, type Reference } from '@/core/mod/reference';
import { createEmptyFloor } from '@/core/mod/structure/createStructure';
import { setKeyHolder } from '@/core/mod/structure/keyEdits';
import { DEFAULT_ROLL_COUNT } from '@/core/mod/structure/loot';
import type {
    Floor,
    LockColor,
    LootEntry,
    RoofStyle,
    StructurePlan,
    Theme,
    TrapKind,
} from '@/core/mod/structure/structureSchema';
import { parsePixelGrid } from '@/core/paint/pixelGrid';
import { getCellIndex, GRID_SIZE } from '@/core/structure/grid';
import { TILES } from '@/core/structure/tiles';

type TemplateFeature =
    | { type: 'chest'; lootEntries: LootEntry[]; key?: LockColor }
    | { type: 'resident'; mobName: string; count: number; key?: LockColor }
    | { type: 'boss' }
    | { type: 'trap'; kind: TrapKind }
    | { type: 'keyDoor'; color: LockColor };

export type StructureTemplate = {
    theme: Theme;
    roofStyle: RoofStyle;
    /** From the ground up, all of one size. A character is one of `TILES` or a key of `legend`. */
    floorGrids: string[];
    legend: Partial<Record<string, TemplateFeature>>;
};

/** Centres `template` on the grid. Without `bossMob`, the boss's cell stays empty. */
export function buildTemplatePlan(
    { theme, roofStyle, floorGrids, legend }: StructureTemplate,
    generateId: IdGenerator,
    bossMob?: Reference,
): StructurePlan {
    const holderIdsByColor = new Map<LockColor, string>();

    function createHolderId(key?: LockColor): string {
        const id = generateId();
        if (key) holderIdsByColor.set(key, id);
        return id;
    }

    /** Returns the tile of the feature's cell. */
    function addFeature(floor: Floor, cellIndex: number, feature: TemplateFeature): string {
        switch (feature.type) {
            case 'chest': {
                const { key, lootEntries } = feature;
                floor.chests.push({ id: createHolderId(key), cellIndex, rollCount: DEFAULT_ROLL_COUNT, lootEntries });
                return TILES.chest;
            }
            case 'resident': {
                const mob = createVanillaReference(feature.mobName);
                floor.residents.push({ id: createHolderId(feature.key), cellIndex, mob, count: feature.count });
                return TILES.empty;
            }
            case 'boss':
                if (bossMob) floor.residents.push({ id: generateId(), cellIndex, mob: bossMob, count: 1 });
                return TILES.empty;
            case 'trap':
                floor.traps.push({ cellIndex, kind: feature.kind });
                return TILES.trap;
            case 'keyDoor':
                floor.keyDoors.push({ cellIndex, color: feature.color, keyHolderId: null });
                return TILES.keyDoor;
        }
    }

    function buildFloor(grid: string): Floor {
        const floor = createEmptyFloor();
        const tiles = [...floor.tiles];
        const rows = parsePixelGrid(grid);
        const left = Math.floor((GRID_SIZE - rows[0].length) / 2);
        const top = Math.floor((GRID_SIZE - rows.length) / 2);
        rows.forEach((row, rowIndex) => {
            [...row].forEach((character, columnIndex) => {
                const cellIndex = getCellIndex({ x: left + columnIndex, z: top + rowIndex });
                const feature = legend[character];
                tiles[cellIndex] = feature ? addFeature(floor, cellIndex, feature) : character;
            });
        });
        return { ...floor, tiles: tiles.join('') };
    }

    const floors = floorGrids.map(buildFloor);
    holderIdsByColor.forEach((holderId, color) => setKeyHolder(floors, color, holderId));
    return { theme, roofStyle, floors };
}
