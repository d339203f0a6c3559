import { ITEM_IMAGES } from '@/assets/generated/itemImages';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Notice } from '@/components/ui/Notice';
import { SliderField } from '@/components/ui/SliderField';
import { SquareImage } from '@/components/ui/SquareImage';
import { accentColors } from '@/components/ui/theme';
import { NUTRITION_RANGE, RARITIES, USE_ANIMATIONS, type Food, type QuestItem } from '@/core/mod/item/itemSchema';
import { findComparison } from '@/core/text/comparison';
import { useTranslate } from '@/hooks/useTranslate';

import { NUTRITION_COMPARISONS } from './comparisons';
import { EquipmentStatFields } from './EquipmentStatFields';
import { useEditItem, type ItemProps } from './useEditItem';

export function ItemStatFields({ item }: ItemProps) {
    if (item.kind === 'food') return <FoodStatFields item={item} />;
    if (item.kind === 'questItem') return <QuestItemStatFields item={item} />;
    return <EquipmentStatFields item={item} />;
}

function FoodStatFields({ item }: ItemProps<Food>) {
    const translate = useTranslate();
    const { setFields } = useEditItem(item);

    return (
        <>
            <SliderField
                label={translate('nutrition.label')}
                leading={<SquareImage source={ITEM_IMAGES.cooked_chicken} size={22} />}
                color={accentColors.orange}
                range={NUTRITION_RANGE}
                value={item.nutrition}
                formatValue={(count) => translate('nutrition.value', { count })}
                describeValue={(nutrition) => translate(findComparison(NUTRITION_COMPARISONS, nutrition))}
                onChange={(nutrition) => setFields({ nutrition })}
            />
            <ChoiceField
                label={translate('useAnimation.label')}
                options={USE_ANIMATIONS.map((value) => ({ value, label: translate(`useAnimation.${value}`) }))}
                value={item.useAnimation}
                onSelect={(useAnimation) => setFields({ useAnimation })}
            />
        </>
    );
}

function QuestItemStatFields({ item }: ItemProps<QuestItem>) {
    const translate = useTranslate();
    const { setFields } = useEditItem(item);

    return (
        <>
            <ChoiceField
                label={translate('rarity.label')}
                hint={translate('rarity.hint')}
                options={RARITIES.map((value) => ({ value, label: translate(`rarity.${value}`) }))}
                value={item.rarity}
                onSelect={(rarity) => setFields({ rarity })}
            />
            <Notice
                tone="info"
                text={translate(item.itemType === 'staff' ? 'itemEditor.staffHint' : 'itemEditor.questItemHint')}
            />
        </>
    );
}
