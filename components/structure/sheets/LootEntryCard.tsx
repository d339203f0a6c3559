import Dices from 'lucide-react-native/icons/dices';
import { useIntl } from 'react-intl';

import { ItemQuantityCard } from '@/components/editor/ItemQuantityCard';
import { Icon } from '@/components/ui/Icon';
import { SliderField } from '@/components/ui/SliderField';
import { accentColors } from '@/components/ui/theme';
import { calculateLootProbability } from '@/core/mod/structure/loot';
import { LOOT_QUANTITY_RANGE, LOOT_WEIGHT_RANGE, type LootEntry } from '@/core/mod/structure/structureSchema';
import { useTranslate } from '@/hooks/useTranslate';

type LootEntryCardProps = {
    entry: LootEntry;
    otherEntries: LootEntry[];
    onChange: (entry: LootEntry) => void;
    onRemove: () => void;
};

export function LootEntryCard({ entry, otherEntries, onChange, onRemove }: LootEntryCardProps) {
    const intl = useIntl();
    const translate = useTranslate();

    return (
        <ItemQuantityCard value={entry} countRange={LOOT_QUANTITY_RANGE} onChange={onChange} onRemove={onRemove}>
            <SliderField
                label={translate('structure.loot.weight')}
                leading={<Icon source={Dices} color={accentColors.purple} />}
                color={accentColors.purple}
                range={LOOT_WEIGHT_RANGE}
                value={entry.weight}
                formatValue={(weight) => intl.formatNumber(weight)}
                describeValue={(weight) =>
                    translate('structure.loot.probability', {
                        probability: calculateLootProbability(weight, otherEntries),
                    })
                }
                onChange={(weight) => onChange({ ...entry, weight })}
            />
        </ItemQuantityCard>
    );
}
