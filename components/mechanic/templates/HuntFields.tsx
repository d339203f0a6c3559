import Crosshair from 'lucide-react-native/icons/crosshair';
import Repeat from 'lucide-react-native/icons/repeat';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { accentColors } from '@/components/ui/theme';
import { KILL_COUNT_RANGE } from '@/core/mod/mechanic/mechanicSchema';
import { useTranslate } from '@/hooks/useTranslate';

import { IconSlider } from '../fields/IconSlider';
import { OptionalMobField } from '../fields/OptionalMobField';
import { RewardField } from '../fields/RewardField';
import { useEditMechanic, type MechanicProps } from '../useEditMechanic';

export function HuntFields({ mechanic }: MechanicProps<'hunt'>) {
    const translate = useTranslate();
    const { setFields } = useEditMechanic(mechanic);

    return (
        <>
            <OptionalMobField
                name="target"
                subtitleId="mechanic.hunt.target"
                addLabelId="mechanic.hunt.addTarget"
                mob={mechanic.target}
                onChange={(target) => setFields({ target })}
            />
            <IconSlider
                labelId="mechanic.hunt.killCount"
                icon={Crosshair}
                color={accentColors.red}
                range={KILL_COUNT_RANGE}
                value={mechanic.killCount}
                onChange={(killCount) => setFields({ killCount })}
            />
            <RewardField mechanic={mechanic} />
            <SwitchRow
                label={translate('mechanic.hunt.isRepeatable')}
                description={translate('mechanic.hunt.isRepeatable.description')}
                icon={Repeat}
                iconColor={accentColors.green}
                value={mechanic.isRepeatable}
                onChange={(isRepeatable) => setFields({ isRepeatable })}
            />
        </>
    );
}
