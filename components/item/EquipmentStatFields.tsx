import Anvil from 'lucide-react-native/icons/anvil';

import { INTERFACE_IMAGES } from '@/assets/generated/interfaceImages';
import { ITEM_IMAGES } from '@/assets/generated/itemImages';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { SliderField } from '@/components/ui/SliderField';
import { SquareImage } from '@/components/ui/SquareImage';
import { accentColors } from '@/components/ui/theme';
import { ARMOR_POINTS_RANGE, DURABILITY_RANGE, MINING_SPEED_RANGE, type Equipment } from '@/core/mod/item/itemSchema';
import { ATTACK_DAMAGE_RANGE } from '@/core/mod/mob/mobSchema';
import { getRepairItem } from '@/core/mod/recipe/ingredients';
import { useItemName } from '@/hooks/useItemName';
import { useTranslate } from '@/hooks/useTranslate';

import {
    findArmorPointsComparison,
    findDamageComparison,
    findDurabilityComparison,
    findMiningSpeedComparison,
} from './comparisons';
import { useEditItem, type ItemProps } from './useEditItem';

export function EquipmentStatFields({ item }: ItemProps<Equipment>) {
    const translate = useTranslate();
    const { setFields } = useEditItem(item);
    const repairItemName = useItemName(getRepairItem(item.recipe));
    const { itemType } = item;

    return (
        <>
            {item.kind === 'shield' && <Notice tone="info" text={translate('itemEditor.shieldHint')} />}
            {item.kind === 'tool' && (
                <SliderField
                    label={translate('miningSpeed.label')}
                    leading={<SquareImage source={ITEM_IMAGES[`diamond_${item.itemType}`]} size={22} />}
                    color={accentColors.blue}
                    range={MINING_SPEED_RANGE}
                    curveExponent={2}
                    value={item.miningSpeed}
                    formatValue={(speed) => translate('miningSpeed.value', { speed })}
                    describeValue={(speed) => translate(findMiningSpeedComparison(speed), { itemType })}
                    onChange={(miningSpeed) => setFields({ miningSpeed })}
                />
            )}
            {'attackDamage' in item && (
                <SliderField
                    label={translate('damage.label')}
                    leading={<SquareImage source={INTERFACE_IMAGES.sword} size={22} />}
                    color={accentColors.orange}
                    range={ATTACK_DAMAGE_RANGE}
                    curveExponent={2.5}
                    value={item.attackDamage}
                    formatValue={(count) => translate('itemEditor.damageValue', { count })}
                    describeValue={(damage) => translate(findDamageComparison(item, damage), { itemType })}
                    onChange={(attackDamage) => setFields({ attackDamage })}
                />
            )}
            {item.kind === 'armor' && (
                <SliderField
                    label={translate('armorPoints.label')}
                    leading={<SquareImage source={INTERFACE_IMAGES.chestplate} size={22} />}
                    color={accentColors.blue}
                    range={ARMOR_POINTS_RANGE}
                    value={item.armorPoints}
                    formatValue={(count) => translate('armorPoints.value', { count })}
                    describeValue={(points) => translate(findArmorPointsComparison(item.itemType, points))}
                    onChange={(armorPoints) => setFields({ armorPoints })}
                />
            )}
            <SliderField
                label={translate('durability.label')}
                leading={<Icon source={Anvil} color={accentColors.green} />}
                color={accentColors.green}
                range={DURABILITY_RANGE}
                curveExponent={2}
                value={item.durability}
                formatValue={(count) => translate('durability.value', { count })}
                describeValue={(durability) => translate(findDurabilityComparison(item, durability), { itemType })}
                onChange={(durability) => setFields({ durability })}
            />
            <Notice tone="info" text={translate('itemEditor.repairHint', { itemName: repairItemName })} />
        </>
    );
}
