import Moon from 'lucide-react-native/icons/moon';
import Users from 'lucide-react-native/icons/users';

import { AddItemButton } from '@/components/editor/AddItemButton';
import { FormField } from '@/components/editor/EditorForm';
import { ItemRow } from '@/components/editor/ItemRow';
import { RemoveButton } from '@/components/editor/RemoveButton';
import { accentColors } from '@/components/ui/theme';
import { useOpenMod } from '@/context/OpenModContext';
import { getItemName } from '@/core/mod/item/getItemName';
import { MOBS_PER_WAVE_RANGE, WAVE_COUNT_RANGE } from '@/core/mod/mechanic/mechanicSchema';
import type { Reference } from '@/core/mod/reference';
import { useTranslate } from '@/hooks/useTranslate';

import { IconSlider } from '../fields/IconSlider';
import { MobField } from '../fields/MobField';
import { RewardField } from '../fields/RewardField';
import { useEditMechanic, type MechanicProps } from '../useEditMechanic';

type HornRowProps = { horn: Reference | null; onChange: (horn: Reference | null) => void };

export function NightWavesFields({ mechanic }: MechanicProps<'nightWaves'>) {
    const { setFields } = useEditMechanic(mechanic);

    return (
        <>
            <MobField
                name="mob"
                subtitleId="mechanic.nightWaves.mob"
                mob={mechanic.mob}
                onChange={(mob) => setFields({ mob })}
            />
            <IconSlider
                labelId="mechanic.nightWaves.waveCount"
                icon={Moon}
                color={accentColors.blue}
                range={WAVE_COUNT_RANGE}
                value={mechanic.waveCount}
                onChange={(waveCount) => setFields({ waveCount })}
            />
            <IconSlider
                labelId="mechanic.nightWaves.mobsPerWave"
                icon={Users}
                color={accentColors.green}
                range={MOBS_PER_WAVE_RANGE}
                value={mechanic.mobsPerWave}
                onChange={(mobsPerWave) => setFields({ mobsPerWave })}
            />
            <FormField name="horn">
                <HornRow horn={mechanic.horn} onChange={(horn) => setFields({ horn })} />
            </FormField>
            <RewardField mechanic={mechanic} />
        </>
    );
}

function HornRow({ horn, onChange }: HornRowProps) {
    const translate = useTranslate();
    const mod = useOpenMod();
    if (!horn) return <AddItemButton labelId="mechanic.nightWaves.addHorn" onSelect={onChange} />;

    return (
        <ItemRow
            item={horn}
            subtitle={translate('mechanic.nightWaves.horn')}
            trailing={<RemoveButton name={getItemName(horn, mod, translate)} onPress={() => onChange(null)} />}
            onChange={onChange}
        />
    );
}
