import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';

import { ITEM_IMAGES } from '@/assets/generated/itemImages';
import { IconBadge } from '@/components/ui/IconBadge';
import { SquareImage } from '@/components/ui/SquareImage';
import { findCommonItemName } from '@/core/catalog/items/commonItems';
import type { Reference } from '@/core/mod/reference';

type ItemImageProps = { item: Reference; size: number };

export function ItemImage({ item, size }: ItemImageProps) {
    const name = findCommonItemName(item.id);
    if (!name) return <IconBadge icon={CircleQuestionMark} tone="neutral" size={size} />;
    return <SquareImage source={ITEM_IMAGES[name]} size={size} />;
}
