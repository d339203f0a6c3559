import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { getPaintRoute } from '@/components/shell/navigation';
import { BitmapImage } from '@/components/ui/BitmapImage';
import { ListRow } from '@/components/ui/ListRow';
import { colors, radii } from '@/components/ui/theme';
import { useOpenMod } from '@/context/OpenModContext';
import type { Bitmap } from '@/core/paint/bitmap';

type PaintRowProps = { elementId: string; field: string; title: string; subtitle: string; bitmap: Bitmap | undefined };

/** A row of a `RowGroup` that shows one of an element's textures and opens it in Paint. */
export function PaintRow({ elementId, field, title, subtitle, bitmap }: PaintRowProps) {
    const route = getPaintRoute(useOpenMod().id, elementId, field);

    return (
        <ListRow
            title={title}
            subtitle={subtitle}
            leading={<View style={styles.swatch}>{bitmap && <BitmapImage bitmap={bitmap} size={48} />}</View>}
            onPress={() => router.navigate(route)}
        />
    );
}

const styles = StyleSheet.create({
    swatch: { width: 56, height: 56, padding: 4, borderRadius: radii.small, backgroundColor: colors.surfaceRaised },
});
