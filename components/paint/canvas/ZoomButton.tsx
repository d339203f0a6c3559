import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useCallback, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_ZOOM, MIN_ZOOM } from '@/components/scene/ViewportCamera';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, layout, radii } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslate } from '@/hooks/useTranslate';

import type { FlatCamera } from './FlatCamera';

/** Shows the zoom. A tap doubles it, and returns from the maximum to the whole picture. */
export function ZoomButton({ flatCamera }: { flatCamera: FlatCamera }) {
    const translate = useTranslate();
    const subscribeToCamera = useCallback(
        (listener: () => void) => flatCamera.subscribeToChanges(listener),
        [flatCamera],
    );
    const zoom = useSyncExternalStore(subscribeToCamera, () => Math.round(flatCamera.getZoom()));
    const nextZoom = zoom < MAX_ZOOM ? zoom * 2 : MIN_ZOOM;

    return (
        <Touchable
            label={translate('paint.zoom.label', { zoom })}
            onPress={() => flatCamera.zoomAt(nextZoom / flatCamera.getZoom())}
            style={styles.button}
        >
            <Icon source={nextZoom > zoom ? ZoomIn : ZoomOut} size={18} />
            <AppText variant="smallLabel">{translate('paint.zoom.value', { zoom })}</AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: layout.minTouchSize,
        paddingHorizontal: 12,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        borderRadius: radii.medium,
        backgroundColor: colors.surfaceRaised,
    },
});
