import { ChanceSlider } from '@/components/editor/ChanceSlider';

import { ItemField } from '../fields/ItemField';
import { BurnTimeSlider } from '../fields/parameterSliders';
import { useEditMechanic, type MechanicProps } from '../useEditMechanic';

export function FireSwordFields({ mechanic }: MechanicProps<'fireSword'>) {
    const { setFields } = useEditMechanic(mechanic);

    return (
        <>
            <ItemField
                name="item"
                subtitleId="mechanic.weapon"
                item={mechanic.item}
                onChange={(item) => setFields({ item })}
            />
            <BurnTimeSlider value={mechanic.burnSeconds} onChange={(burnSeconds) => setFields({ burnSeconds })} />
            <ChanceSlider value={mechanic.chancePercent} onChange={(chancePercent) => setFields({ chancePercent })} />
        </>
    );
}
