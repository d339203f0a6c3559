import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';

import { ITEM_IMAGES } from '@/assets/generated/itemImages';
import { IconBadge } from '@/components/ui/IconBadge';
import { SquareImage } from '@/components/ui/SquareImage';
import { useOpenMod } from '@/context/OpenModContext';
import { findCommonItemName } from '@/core/catalog/items/commonItems';
import { SEARCH_ONLY_ITEM_IDS } from '@/core/catalog/items/vanillaItems';
import { findElement } from '@/core/mod/elementEdits';
import type { Reference } from '@/core/mod/reference';

import { AtlasItemImage } from './AtlasItemImage';
import { ElementImage } from './ElementImage';

type ItemImageProps = { item: Reference; size: number };

export function ItemImage({ item, size }: ItemImageProps) {
    const mod = useOpenMod();

    const commonName = findCommonItemName(item.id);
    if (commonName) return <SquareImage source={ITEM_IMAGES[commonName]} size={size} />;

    const atlasIndex = SEARCH_ONLY_ITEM_IDS.indexOf(item.id);
    if (atlasIndex !== -1) return <AtlasItemImage itemIndex={atlasIndex} size={size} />;

    const element = findElement(mod, item.id);
    if (element) return <ElementImage key={element.id} element={element} size={size} />;
    return <IconBadge icon={CircleQuestionMark} tone="error" size={size} />;
}
