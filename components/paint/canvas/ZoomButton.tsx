import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet } from 'react-native';

import { MAX_ZOOM, MIN_ZOOM } from '@/components/scene/ViewportCamera';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, layout, radii } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslate } from '@/hooks/useTranslate';

import type { FlatCamera } from './FlatCamera';
import { useCameraValue } from './useCameraValue';

type ZoomButtonProps = {
    flatCamera: FlatCamera;
    /** Shows the value below the icon, in a square. */
    isCompact?: boolean;
};

/** Shows the zoom. A tap doubles it, and returns from the maximum to the whole picture. */
export function ZoomButton({ flatCamera, isCompact }: ZoomButtonProps) {
    const translate = useTranslate();
    const zoom = useCameraValue(flatCamera, () => Math.round(flatCamera.getZoom()));
    const nextZoom = zoom < MAX_ZOOM ? zoom * 2 : MIN_ZOOM;

    return (
        <Touchable
            label={translate('paint.zoom.label', { zoom })}
            onPress={() => flatCamera.zoomAt(nextZoom / flatCamera.getZoom())}
            style={[styles.button, !isCompact && styles.inline]}
        >
            <Icon source={nextZoom > zoom ? ZoomIn : ZoomOut} size={18} />
            <AppText variant={isCompact ? 'iconLabel' : 'smallLabel'}>
                {translate('paint.zoom.value', { zoom })}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minWidth: layout.minTouchSize,
        minHeight: layout.minTouchSize,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.medium,
        backgroundColor: colors.surfaceRaised,
    },
    inline: { paddingHorizontal: 12, flexDirection: 'row', gap: 6 },
});
