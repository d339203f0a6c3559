import { router } from 'expo-router';
import Paintbrush from 'lucide-react-native/icons/paintbrush';

import { getPaintRoute } from '@/components/shell/navigation';
import { AppText } from '@/components/ui/AppText';
import { BitmapImage } from '@/components/ui/BitmapImage';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/components/ui/theme';
import { useOpenMod } from '@/context/OpenModContext';
import type { Bitmap } from '@/core/paint/bitmap';

import { PictureTile, TILE_PICTURE_SIZE } from './PictureTile';

type PaintRowProps = {
    elementId: string;
    field: string;
    title: string;
    subtitle: string;
    subtitleColor?: string;
    bitmap: Bitmap | undefined;
};

/** A row of a `RowGroup` that shows one of an element's textures and opens it in Paint. */
export function PaintRow({
    elementId,
    field,
    title,
    subtitle,
    subtitleColor = colors.textMuted,
    bitmap,
}: PaintRowProps) {
    const route = getPaintRoute(useOpenMod().id, elementId, field);

    return (
        <ListRow
            title={title}
            childrenLabel={subtitle}
            leading={
                <PictureTile>
                    {bitmap ? (
                        <BitmapImage bitmap={bitmap} size={TILE_PICTURE_SIZE} />
                    ) : (
                        <Icon source={Paintbrush} color={colors.textMuted} />
                    )}
                </PictureTile>
            }
            onPress={() => router.navigate(route)}
        >
            <AppText variant="caption" color={subtitleColor}>
                {subtitle}
            </AppText>
        </ListRow>
    );
}
