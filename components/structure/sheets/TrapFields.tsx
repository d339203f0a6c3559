import { Notice } from '@/components/ui/Notice';
import { RadioCards } from '@/components/ui/RadioCards';
import { TRAP_KINDS, type Trap, type TrapKind } from '@/core/mod/structure/structureSchema';
import { useTranslate } from '@/hooks/useTranslate';

import type { FeatureFieldsProps } from './featureFieldsProps';
import { TRAP_ICONS } from '../structureIcons';

export function TrapFields({ trap, floors, floorIndex, editPlan }: FeatureFieldsProps & { trap: Trap }) {
    const translate = useTranslate();

    function setKind(kind: TrapKind): void {
        const trapIndex = floors[floorIndex].traps.indexOf(trap);
        editPlan((plan) => Object.assign(plan.floors[floorIndex].traps[trapIndex], { kind }));
    }

    return (
        <>
            <RadioCards
                label={translate('structure.tool.trap')}
                options={TRAP_KINDS.map((value) => ({
                    value,
                    label: translate(`structure.trap.${value}`),
                    description: translate(`structure.trap.${value}.description`),
                    ...TRAP_ICONS[value],
                }))}
                value={trap.kind}
                onChange={setKind}
            />
            {trap.kind === 'tnt' && <Notice tone="warning" text={translate('structure.trap.tnt.warning')} />}
        </>
    );
}
