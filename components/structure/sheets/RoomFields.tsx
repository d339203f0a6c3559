import { AddMobButton } from '@/components/editor/AddMobButton';
import { Notice } from '@/components/ui/Notice';
import { useOpenMod } from '@/context/OpenModContext';
import { findMobRole } from '@/core/mod/mechanic/roleMob';
import type { Reference } from '@/core/mod/reference';
import { addResident, canAddResident, removeResident } from '@/core/mod/structure/residentEdits';
import { MAX_RESIDENTS_PER_FLOOR, type Resident } from '@/core/mod/structure/structureSchema';
import type { RoomFeature } from '@/core/structure/features';
import { NO_ROOM } from '@/core/structure/rooms';
import { useTranslate } from '@/hooks/useTranslate';

import { AddBossButton } from './AddBossButton';
import type { FeatureFieldsProps } from './featureFieldsProps';
import { ProblemNotices } from './ProblemNotices';
import { ResidentCard } from './ResidentCard';

type RoomFieldsProps = FeatureFieldsProps & { room: RoomFeature };

export function RoomFields({ room, floors, floorIndex, problems, editPlan }: RoomFieldsProps) {
    const translate = useTranslate();
    const mod = useOpenMod();
    const hasVacancy = canAddResident(floors[floorIndex], room.cellIndices);
    const hasBoss = room.residents.some(({ mob }) => findMobRole(mob.id, mod)?.template === 'necromancer');

    function addMob(mob: Reference): void {
        editPlan((plan, { generateId }) => addResident(plan.floors[floorIndex], room.cellIndices, mob, generateId()));
    }

    function setResidentFields(resident: Resident, fields: Partial<Resident>): void {
        const residentIndex = floors[floorIndex].residents.indexOf(resident);
        editPlan((plan) => Object.assign(plan.floors[floorIndex].residents[residentIndex], fields));
    }

    return (
        <>
            <ProblemNotices problems={problems} />
            {room.residents.length === 0 && <Notice tone="info" text={translate('structure.room.emptyHint')} />}
            {room.residents.map((resident, index) => (
                // With the index as its key, the remove button ignores the second tap of a double tap.
                <ResidentCard
                    key={index}
                    resident={resident}
                    floors={floors}
                    onChange={(fields) => setResidentFields(resident, fields)}
                    onRemove={() => editPlan((plan) => removeResident(plan.floors, floorIndex, resident.id))}
                />
            ))}
            {hasVacancy && <AddMobButton labelId="structure.resident.add" onSelect={addMob} />}
            {hasVacancy && !hasBoss && <AddBossButton onAdd={addMob} />}
            {!hasVacancy && room.roomIndex !== NO_ROOM && (
                <Notice tone="info" text={translate('structure.limit.residents', { max: MAX_RESIDENTS_PER_FLOOR })} />
            )}
        </>
    );
}
