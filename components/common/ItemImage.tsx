import Box from 'lucide-react-native/icons/box';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Shapes from 'lucide-react-native/icons/shapes';

import { ITEM_IMAGES } from '@/assets/generated/itemImages';
import { IconBadge } from '@/components/ui/IconBadge';
import { SquareImage } from '@/components/ui/SquareImage';
import { useOpenMod } from '@/context/OpenModContext';
import { findCommonItemName } from '@/core/catalog/items/commonItems';
import { VANILLA_BLOCK_IDS, VANILLA_ITEM_IDS } from '@/core/catalog/items/vanillaItems';
import { findElement } from '@/core/mod/elementEdits';
import type { Reference } from '@/core/mod/reference';

import { ElementImage } from './ElementImage';

type ItemImageProps = { item: Reference; size: number };

export function ItemImage({ item, size }: ItemImageProps) {
    const mod = useOpenMod();

    const commonName = findCommonItemName(item.id);
    if (commonName) return <SquareImage source={ITEM_IMAGES[commonName]} size={size} />;
    if (VANILLA_ITEM_IDS.has(item.id)) {
        return <IconBadge icon={VANILLA_BLOCK_IDS.has(item.id) ? Box : Shapes} tone="info" size={size} />;
    }

    const element = findElement(mod, item.id);
    if (element) return <ElementImage key={element.id} element={element} size={size} />;
    return <IconBadge icon={CircleQuestionMark} tone="error" size={size} />;
}
