import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    useAnimatedProps,
    useAnimatedStyle,
    useSharedValue,
    type SharedValue,
} from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import { ResetViewButton } from '@/components/scene/ResetViewButton';
import { ViewportControls } from '@/components/scene/ViewportControls';
import { IconButton } from '@/components/ui/IconButton';
import { colors, planColors } from '@/components/ui/theme';
import type { Floor } from '@/core/mod/structure/structureSchema';
import { calculatePlanBounds } from '@/core/structure/blocks/buildBlockVolume';
import type { FloorLayout } from '@/core/structure/rooms';
import { EMPTY_TILES } from '@/core/structure/tiles';
import type { Tool } from '@/core/structure/tools';
import { useTranslate } from '@/hooks/useTranslate';

import { createPlanGesture } from './createPlanGesture';
import { FloorBadges } from './FloorBadges';
import { FloorDrawing } from './FloorDrawing';
import { GlyphLayer } from './GlyphLayer';
import type { PlanCamera, PlanView } from './PlanCamera';
import { CELL_SIZE, createOutlinePath, createViewportPath, GLYPHS, PLAN_SIZE } from './planPaths';
import { StrokeRecorder } from './StrokeRecorder';
import { usePlanCursor } from './usePlanCursor';

type PlanCanvasProps = {
    camera: PlanCamera;
    /** The current view of `camera`. */
    view: SharedValue<PlanView>;
    floors: Floor[];
    floorIndex: number;
    layout: FloorLayout;
    tool: Tool;
    selectedCells: number[];
    problemCells: number[];
    onStroke: (path: number[]) => void;
};

const ZOOM_OUT_FACTOR = 0.7;

const AnimatedPath = Animated.createAnimatedComponent(Path);

export function PlanCanvas({
    camera,
    view,
    floors,
    floorIndex,
    layout,
    tool,
    selectedCells,
    problemCells,
    onStroke,
}: PlanCanvasProps) {
    const translate = useTranslate();
    const cursorProps = usePlanCursor({ floors, layout, tool, onStroke });
    const previewPath = useSharedValue('');
    const [recorder] = useState(() => new StrokeRecorder());

    const planStyle = useAnimatedStyle(() => {
        const { left, top, cellSize } = view.get();
        return { transform: [{ translateX: left }, { translateY: top }, { scale: cellSize / CELL_SIZE }] };
    });
    const previewProps = useAnimatedProps(() => ({ d: previewPath.get() }));
    const showPreview = (cellIndices: number[]) => previewPath.set(createViewportPath(cellIndices, camera.getView()));

    return (
        <>
            <GestureDetector gesture={createPlanGesture({ camera, recorder, tool, onPreview: showPreview, onStroke })}>
                <View
                    accessible
                    role="img"
                    aria-label={translate('structure.plan.label', { floorNumber: floorIndex + 1 })}
                    {...cursorProps}
                    collapsable={false}
                    onLayout={({ nativeEvent: { layout: size } }) =>
                        camera.setViewportSize(size.width, size.height, calculatePlanBounds(floors))
                    }
                    style={StyleSheet.absoluteFill}
                >
                    <Animated.View style={[styles.plan, planStyle]}>
                        <Svg width={PLAN_SIZE} height={PLAN_SIZE}>
                            <FloorDrawing
                                layout={layout}
                                keyDoors={floors[floorIndex].keyDoors}
                                lowerTiles={floorIndex > 0 ? floors[floorIndex - 1].tiles : EMPTY_TILES}
                            />
                            <Path
                                d={createOutlinePath(selectedCells)}
                                stroke={colors.text}
                                strokeWidth={1.6}
                                strokeLinecap="round"
                            />
                            <GlyphLayer cellIndices={problemCells} glyph={GLYPHS.cell} stroke={colors.warning} />
                            <GlyphLayer cellIndices={problemCells} glyph={GLYPHS.problemBadge} fill={colors.warning} />
                            <GlyphLayer
                                cellIndices={problemCells}
                                glyph={GLYPHS.problemMark}
                                stroke={colors.background}
                            />
                        </Svg>
                        <FloorBadges floors={floors} floorIndex={floorIndex} />
                    </Animated.View>
                    {/* A separate view, because a phone rasterises a whole SVG again whenever a part of it changes. */}
                    <Svg width="100%" height="100%" style={styles.preview}>
                        <AnimatedPath
                            animatedProps={previewProps}
                            fill={tool === 'erase' ? planColors.erasePreview : planColors.drawPreview}
                        />
                    </Svg>
                </View>
            </GestureDetector>
            <ViewportControls side="left">
                <IconButton
                    label={translate('structure.plan.zoomOut')}
                    icon={ZoomOut}
                    variant="overlay"
                    onPress={() => camera.zoomBy(ZOOM_OUT_FACTOR)}
                />
            </ViewportControls>
            <ViewportControls side="right">
                <ResetViewButton onPress={() => camera.frameBounds(calculatePlanBounds(floors))} />
            </ViewportControls>
        </>
    );
}

const styles = StyleSheet.create({
    plan: {
        position: 'absolute',
        width: PLAN_SIZE,
        height: PLAN_SIZE,
        transformOrigin: 'top left',
        pointerEvents: 'none',
    },
    preview: { position: 'absolute', pointerEvents: 'none' },
});
