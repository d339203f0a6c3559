import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';

import { MOB_IMAGES } from '@/assets/generated/mobImages';
import { IconBadge } from '@/components/ui/IconBadge';
import { SquareImage } from '@/components/ui/SquareImage';
import { useOpenMod } from '@/context/OpenModContext';
import { findVanillaMob } from '@/core/catalog/mobs/vanillaMobs';
import { findModMob } from '@/core/mod/mob/mobReference';
import type { Reference } from '@/core/mod/reference';

import { ElementImage } from './ElementImage';

type MobImageProps = { mob: Reference; size: number };

export function MobImage({ mob, size }: MobImageProps) {
    const element = findModMob(mob, useOpenMod());
    if (element) return <ElementImage element={element} size={size} />;

    const vanillaMob = findVanillaMob(mob.id);
    if (vanillaMob) return <SquareImage source={MOB_IMAGES[vanillaMob.baseId]} size={size} />;
    return <IconBadge icon={CircleQuestionMark} tone="neutral" size={size} />;
}
