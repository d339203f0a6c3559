import { sumBy } from 'es-toolkit/math/sumBy';

import { detectRooms } from '@/core/structure/rooms';
import type { Translate } from '@/core/text/message';

import type { Structure } from './structureSchema';

export function listStructureFacts({ floors }: Structure, translate: Translate): string[] {
    return [
        translate('category.structure'),
        translate('structure.floorCount', { count: floors.length }),
        translate('structure.roomCount', { count: sumBy(floors, ({ tiles }) => detectRooms(tiles).rooms.length) }),
    ];
}
