import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import type { PlanView } from './PlanCamera';
import { CELL_SIZE } from './planPaths';

type PlanLayerProps = PropsWithChildren<{ view: PlanView }>;

/**
 * Draws the part of the plan that `view` shows, at that view's resolution, and positions it in plan coordinates.
 * A phone allocates a bitmap of an SVG's layout size on each change, so that size is the view's and not the plan's.
 */
export function PlanLayer({ view: { left, top, cellSize, width, height }, children }: PlanLayerProps) {
    const scale = CELL_SIZE / cellSize;
    const x = -left * scale;
    const y = -top * scale;

    return (
        <View style={[styles.layer, { width, height, transform: [{ translateX: x }, { translateY: y }, { scale }] }]}>
            <Svg width={width} height={height} viewBox={`${x} ${y} ${width * scale} ${height * scale}`}>
                {children}
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { position: 'absolute', transformOrigin: 'top left' },
});
