import { ITEM_IMAGES } from '@/assets/generated/itemImages';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { SliderField } from '@/components/ui/SliderField';
import { SquareImage } from '@/components/ui/SquareImage';
import { accentColors } from '@/components/ui/theme';
import { BLOCK_SOUNDS, HARDNESS_RANGE, LIGHT_LEVEL_RANGE } from '@/core/mod/block/blockSchema';
import { TOOL_TYPES } from '@/core/mod/item/itemSchema';
import { findComparison, type ComparisonScale } from '@/core/text/comparison';
import { useTranslate } from '@/hooks/useTranslate';

import { useEditBlock, type BlockProps } from './useEditBlock';

// In the game, dirt has hardness 0.5, stone 1.5, ore 3, an iron block 5 and obsidian 35 or more.
const HARDNESS_COMPARISONS: ComparisonScale = [
    [0, 'hardness.instant'],
    [0.1, 'hardness.likeGlass'],
    [0.5, 'hardness.likeDirt'],
    [1.1, 'hardness.likeStone'],
    [2, 'hardness.likePlanks'],
    [3, 'hardness.likeOre'],
    [5, 'hardness.likeIronBlock'],
    [25, 'hardness.likeObsidian'],
];
const LIGHT_COMPARISONS: ComparisonScale = [
    [0, 'lightLevel.none'],
    [1, 'lightLevel.likeMagma'],
    [6, 'lightLevel.likeRedstoneTorch'],
    [12, 'lightLevel.likeTorch'],
    [15, 'lightLevel.likeGlowstone'],
];

export function BlockStatFields({ block }: BlockProps) {
    const translate = useTranslate();
    const { setFields } = useEditBlock(block);

    return (
        <>
            <SliderField
                label={translate('hardness.label')}
                leading={<SquareImage source={ITEM_IMAGES.diamond_pickaxe} size={22} />}
                color={accentColors.blue}
                range={HARDNESS_RANGE}
                curveExponent={3}
                value={block.hardness}
                formatValue={(hardness) => translate('hardness.value', { hardness })}
                describeValue={(hardness) => translate(findComparison(HARDNESS_COMPARISONS, hardness))}
                onChange={(hardness) => setFields({ hardness })}
            />
            <SliderField
                label={translate('lightLevel.label')}
                leading={<SquareImage source={ITEM_IMAGES.lantern} size={22} />}
                color={accentColors.orange}
                range={LIGHT_LEVEL_RANGE}
                value={block.lightLevel}
                formatValue={(count) => translate('common.countOfMax', { count, max: LIGHT_LEVEL_RANGE.max })}
                describeValue={(lightLevel) => translate(findComparison(LIGHT_COMPARISONS, lightLevel))}
                onChange={(lightLevel) => setFields({ lightLevel })}
            />
            <ChoiceField
                label={translate('blockEditor.preferredTool')}
                options={TOOL_TYPES.map((value) => ({ value, label: translate(`itemType.${value}`) }))}
                value={block.preferredTool}
                onSelect={(preferredTool) => setFields({ preferredTool })}
            />
            <ChoiceField
                label={translate('blockSound.label')}
                options={BLOCK_SOUNDS.map((value) => ({ value, label: translate(`blockSound.${value}`) }))}
                value={block.sound}
                onSelect={(sound) => setFields({ sound })}
            />
        </>
    );
}
