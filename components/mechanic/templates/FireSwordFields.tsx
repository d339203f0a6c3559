import { ChanceSlider } from '@/components/editor/ChanceSlider';

import { BurnTimeSlider } from '../fields/parameterSliders';
import { WeaponField } from '../fields/WeaponField';
import { useEditMechanic, type MechanicProps } from '../useEditMechanic';

export function FireSwordFields({ mechanic }: MechanicProps<'fireSword'>) {
    const { setFields } = useEditMechanic(mechanic);

    return (
        <>
            <WeaponField mechanic={mechanic} />
            <BurnTimeSlider value={mechanic.burnSeconds} onChange={(burnSeconds) => setFields({ burnSeconds })} />
            <ChanceSlider value={mechanic.chancePercent} onChange={(chancePercent) => setFields({ chancePercent })} />
        </>
    );
}
