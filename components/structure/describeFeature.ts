import { getMobName } from '@/core/mod/mob/mobReference';
import type { Mod } from '@/core/mod/modSchema';
import { listHeldKeys } from '@/core/mod/structure/keyEdits';
import type { Floor } from '@/core/mod/structure/structureSchema';
import type { Feature } from '@/core/structure/features';
import { listKeyHolders } from '@/core/structure/reachability';
import { NO_ROOM } from '@/core/structure/rooms';
import type { Translate } from '@/core/text/message';

export function getFeatureTitle(feature: Feature, translate: Translate): string {
    switch (feature.type) {
        case 'chest':
        case 'trap':
            return translate(`structure.tool.${feature.type}`);
        case 'keyDoor':
            return translate('structure.keyDoor.name', { color: feature.keyDoor.color });
        case 'room':
            return getRoomName(feature.roomIndex, translate);
    }
}

export function getRoomName(roomIndex: number, translate: Translate): string {
    if (roomIndex === NO_ROOM) return translate('structure.room.outdoors');
    return translate('structure.room', { roomNumber: roomIndex + 1 });
}

export function listFeatureFacts(feature: Feature, floors: Floor[], mod: Mod, translate: Translate): string[] {
    const listKeyNames = (holderId: string) =>
        listHeldKeys(floors, holderId).map((color) => translate('structure.key.name', { color }));

    switch (feature.type) {
        case 'chest':
            return [
                translate('structure.chest.lootCount', { count: feature.chest.lootEntries.length }),
                ...listKeyNames(feature.chest.id),
            ];
        case 'trap':
            return [translate(`structure.trap.${feature.trap.kind}`), translate('common.tapToChange')];
        case 'keyDoor': {
            const holder = listKeyHolders(floors).find(({ id }) => id === feature.keyDoor.keyHolderId);
            if (!holder) return [translate('structure.keyDoor.chooseHolder')];
            return [translate('structure.keyDoor.keyLocation', { floorNumber: holder.floorIndex + 1 })];
        }
        case 'room':
            if (feature.residents.length === 0) return [translate('structure.room.empty')];
            return feature.residents.flatMap(({ id, mob, count }) => [
                translate('structure.resident.summary', { count, name: getMobName(mob, mod, translate) }),
                ...listKeyNames(id),
            ]);
    }
}
