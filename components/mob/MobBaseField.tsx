import { pick } from 'es-toolkit/object/pick';
import { useState } from 'react';

import { showUndoToast } from '@/components/ui/toasts';
import { isMobBaseId, type MobBaseId } from '@/core/catalog/mobs/mobBases';
import { changeMobBase } from '@/core/mod/mob/mobEdits';
import { useTranslate } from '@/hooks/useTranslate';
import { ConfirmSheet } from '@/sheets/ConfirmSheet';

import { MobBaseRow } from './MobBaseRow';
import { useEditMob, type MobProps } from './useEditMob';

export function MobBaseField({ mob }: MobProps) {
    const translate = useTranslate();
    const { editElement, setFields } = useEditMob(mob);
    const [unconfirmedBaseId, setUnconfirmedBaseId] = useState<MobBaseId | null>(null);
    const isCreature = mob.kind === 'creature';
    if (!isMobBaseId(mob.baseId)) return null;

    function changeBase(baseId: MobBaseId): void {
        const previousFields = pick(mob, ['kind', 'displayName', 'baseId', 'model', 'skin', 'scale', 'soundSetId']);
        editElement((draft, context) => changeMobBase(draft, baseId, context));
        showUndoToast(translate('mobEditor.baseChanged'), () => setFields(previousFields));
    }

    function handleSelect(baseId: MobBaseId): void {
        if (baseId === mob.baseId && !isCreature) return;
        if (mob.skin || isCreature) setUnconfirmedBaseId(baseId);
        else changeBase(baseId);
    }

    return (
        <>
            <MobBaseRow
                title={translate('mobEditor.base')}
                pickerTitle={translate('mobPicker.title')}
                baseId={mob.baseId}
                onSelect={handleSelect}
            />
            {unconfirmedBaseId && (
                <ConfirmSheet
                    title={translate('mobEditor.changeBase.title')}
                    description={translate(
                        isCreature ? 'mobEditor.changeBase.creatureDescription' : 'mobEditor.changeBase.description',
                    )}
                    confirmLabel={translate('mobEditor.changeBase.confirm')}
                    onConfirm={() => changeBase(unconfirmedBaseId)}
                    onClose={() => setUnconfirmedBaseId(null)}
                />
            )}
        </>
    );
}
