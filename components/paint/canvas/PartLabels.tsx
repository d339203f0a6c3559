import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/components/ui/theme';
import type { Model } from '@/core/model/modelSchema';
import { hasMirroredUv } from '@/core/model/sharedUv';
import { labelParts, type LabeledPart } from '@/core/paint/editor/labelParts';
import { useTranslate } from '@/hooks/useTranslate';

import type { FlatCamera } from './FlatCamera';

type ViewTransform = { x: number; y: number; scale: number };
type Size = { width: number; height: number };
type PartLabelsProps = { model: Model; flatCamera: FlatCamera };
type PartLabelProps = LabeledPart & { viewTransform: SharedValue<ViewTransform>; viewportSize: SharedValue<Size> };

const MIN_LABELED_NET_WIDTH_POINTS = 56;

/** Names each part at the top left of its UV net. A label shows only while it fits its net and the viewport. */
export function PartLabels({ model, flatCamera }: PartLabelsProps) {
    const translate = useTranslate();
    const viewTransform = useSharedValue(getViewTransform(flatCamera));
    const viewportSize = useSharedValue<Size>({ width: 0, height: 0 });
    const labeledParts = labelParts(model.parts, translate).filter(({ part }) => !hasMirroredUv(part, model.parts));

    useEffect(() => {
        let previousTransform: ViewTransform | undefined;
        return flatCamera.subscribeToChanges(() => {
            // Each painted texel requests a frame too, which must not restyle every label.
            const transform = getViewTransform(flatCamera);
            if (!isEqual(transform, previousTransform)) viewTransform.set(transform);
            previousTransform = transform;
        });
    }, [flatCamera, viewTransform]);

    return (
        <View
            aria-hidden
            onLayout={({ nativeEvent }) => viewportSize.set(nativeEvent.layout)}
            style={[StyleSheet.absoluteFill, styles.overlay]}
        >
            {labeledParts.map(({ part, label }) => (
                <PartLabel
                    key={part.id}
                    part={part}
                    label={label}
                    viewTransform={viewTransform}
                    viewportSize={viewportSize}
                />
            ))}
        </View>
    );
}

function PartLabel({ part, label, viewTransform, viewportSize }: PartLabelProps) {
    const [u, v] = part.uv;
    const netWidth = 2 * (part.size[0] + part.size[2]);
    const labelSize = useSharedValue<Size>({ width: 0, height: 0 });
    const positionStyle = useAnimatedStyle(() => {
        const { x, y, scale } = viewTransform.get();
        const { width, height } = labelSize.get();
        const viewport = viewportSize.get();
        const left = x + u * scale;
        const top = y + v * scale;
        const fitsNet = netWidth * scale >= Math.max(width, MIN_LABELED_NET_WIDTH_POINTS);
        const fitsViewport = left >= 0 && top >= 0 && left + width < viewport.width && top + height < viewport.height;
        return { transform: [{ translateX: left }, { translateY: top }, { scale: fitsNet && fitsViewport ? 1 : 0 }] };
    });

    return (
        <Animated.View
            onLayout={({ nativeEvent }) => labelSize.set(nativeEvent.layout)}
            style={[styles.label, positionStyle]}
        >
            <AppText variant="iconLabel">{label}</AppText>
        </Animated.View>
    );
}

function getViewTransform(camera: FlatCamera): ViewTransform {
    return { x: camera.origin.x, y: camera.origin.y, scale: camera.getPointsPerTexel() };
}

const styles = StyleSheet.create({
    overlay: { pointerEvents: 'none' },
    label: {
        position: 'absolute',
        left: 1,
        top: 1,
        paddingHorizontal: 3,
        borderRadius: 4,
        backgroundColor: colors.overlay,
    },
});
