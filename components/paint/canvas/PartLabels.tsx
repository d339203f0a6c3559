import { isEqual } from 'es-toolkit';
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
type PartLabelsProps = { model: Model; flatCamera: FlatCamera };
type PartLabelProps = LabeledPart & { viewTransform: SharedValue<ViewTransform> };

const MIN_LABELED_NET_WIDTH_POINTS = 56;

/** Names each part at the top left of its UV net. A label that is wider than its net appears once the user zooms in. */
export function PartLabels({ model, flatCamera }: PartLabelsProps) {
    const translate = useTranslate();
    const viewTransform = useSharedValue(getViewTransform(flatCamera));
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
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            {labeledParts.map(({ part, label }) => (
                <PartLabel key={part.id} part={part} label={label} viewTransform={viewTransform} />
            ))}
        </View>
    );
}

function PartLabel({ part, label, viewTransform }: PartLabelProps) {
    const [u, v] = part.uv;
    const netWidth = 2 * (part.size[0] + part.size[2]);
    const labelWidth = useSharedValue(0);
    const positionStyle = useAnimatedStyle(() => {
        const { x, y, scale } = viewTransform.get();
        return {
            opacity: netWidth * scale >= Math.max(labelWidth.get(), MIN_LABELED_NET_WIDTH_POINTS) ? 1 : 0,
            transform: [{ translateX: x + u * scale }, { translateY: y + v * scale }],
        };
    });

    return (
        <Animated.View
            onLayout={({ nativeEvent }) => labelWidth.set(nativeEvent.layout.width)}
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
