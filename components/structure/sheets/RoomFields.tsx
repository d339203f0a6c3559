import Crown from 'lucide-react-native/icons/crown';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useOpenMod } from '@/context/OpenModContext';
import { insertElement } from '@/core/mod/elementEdits';
import { MAX_ELEMENT_COUNT } from '@/core/mod/modSchema';
import type { Reference } from '@/core/mod/reference';
import { BOSS_ELEMENT_COUNT, createBoss } from '@/core/mod/structure/createBoss';
import { addResident, canAddResident, removeResident } from '@/core/mod/structure/residentEdits';
import { MAX_RESIDENTS_PER_FLOOR, type Resident } from '@/core/mod/structure/structureSchema';
import type { RoomFeature } from '@/core/structure/features';
import { NO_ROOM } from '@/core/structure/rooms';
import { useEditMod } from '@/hooks/mutations/useEditMod';
import { useEditContext } from '@/hooks/useEditContext';
import { useTranslate } from '@/hooks/useTranslate';
import { MobPickerSheet } from '@/sheets/MobPickerSheet';

import type { FeatureFieldsProps } from './featureFieldsProps';
import { ProblemNotices } from './ProblemNotices';
import { ResidentCard } from './ResidentCard';

export function RoomFields({
    room,
    floors,
    floorIndex,
    problems,
    editPlan,
}: FeatureFieldsProps & { room: RoomFeature }) {
    const translate = useTranslate();
    const context = useEditContext();
    const mod = useOpenMod();
    const editMod = useEditMod(mod.id);
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const hasVacancy = canAddResident(floors[floorIndex], room.cellIndices);

    function addMob(mob: Reference): void {
        editPlan((plan, { generateId }) => addResident(plan.floors[floorIndex], room.cellIndices, mob, generateId()));
    }

    function addBoss(): void {
        const boss = createBoss(context);
        editMod((draft) => boss.elements.forEach((element) => insertElement(draft, element)));
        addMob(boss.mob);
    }

    function setResidentFields(resident: Resident, fields: Partial<Resident>): void {
        const residentIndex = floors[floorIndex].residents.indexOf(resident);
        editPlan((plan) => Object.assign(plan.floors[floorIndex].residents[residentIndex], fields));
    }

    return (
        <>
            <ProblemNotices problems={problems} />
            {room.residents.length === 0 && <Notice tone="info" text={translate('structure.room.emptyHint')} />}
            {room.residents.map((resident) => (
                <ResidentCard
                    key={resident.id}
                    resident={resident}
                    floors={floors}
                    onChange={(fields) => setResidentFields(resident, fields)}
                    onRemove={() => editPlan((plan) => removeResident(plan.floors, floorIndex, resident.id))}
                />
            ))}
            {hasVacancy && (
                <>
                    <Button
                        label={translate('structure.resident.add')}
                        icon={Plus}
                        onPress={() => setIsPickerOpen(true)}
                    />
                    <Button
                        label={translate('structure.resident.addBoss')}
                        icon={Crown}
                        isDisabled={mod.elements.length + BOSS_ELEMENT_COUNT > MAX_ELEMENT_COUNT}
                        onPress={addBoss}
                    />
                </>
            )}
            {!hasVacancy && room.roomIndex !== NO_ROOM && (
                <Notice tone="info" text={translate('structure.limit.residents', { max: MAX_RESIDENTS_PER_FLOOR })} />
            )}
            {isPickerOpen && (
                <MobPickerSheet
                    title={translate('mobPicker.pickMob')}
                    onSelect={addMob}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}
