import { View } from 'react-native';

import { SquareImage } from '@/components/ui/SquareImage';
import { useOpenMod } from '@/context/OpenModContext';
import type { ModElement } from '@/core/mod/elementSchema';
import { useElementThumbnailUri } from '@/hooks/queries/useElementThumbnailUri';

type ElementImageProps = { element: ModElement; size: number };

/** A picture of one element of the open mod, with no background. */
export function ElementImage({ element, size }: ElementImageProps) {
    const uri = useElementThumbnailUri(useOpenMod().id, element);
    return uri ? <SquareImage source={{ uri }} size={size} /> : <View style={{ width: size, height: size }} />;
}
