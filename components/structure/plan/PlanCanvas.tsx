import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useMemo, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    useAnimatedProps,
    useAnimatedStyle,
    useSharedValue,
    type SharedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { ResetViewButton } from '@/components/scene/ResetViewButton';
import { ViewportControls } from '@/components/scene/ViewportControls';
import { IconButton } from '@/components/ui/IconButton';
import { planColors } from '@/components/ui/theme';
import type { Floor } from '@/core/mod/structure/structureSchema';
import { calculatePlanBounds } from '@/core/structure/blocks/buildBlockVolume';
import { GRID_SIZE } from '@/core/structure/grid';
import type { FloorLayout } from '@/core/structure/rooms';
import { EMPTY_TILES } from '@/core/structure/tiles';
import type { Tool } from '@/core/structure/tools';
import { useTranslate } from '@/hooks/useTranslate';

import { createPlanGesture } from './createPlanGesture';
import { FloorBadges } from './FloorBadges';
import type { PlanCamera, PlanView } from './PlanCamera';
import { PlanLayer } from './PlanLayer';
import { CELL_SIZE, createGlyphPath, GLYPHS, PLAN_SIZE } from './planPaths';
import { listFloorShapes, listMarkerShapes } from './planShapes';
import { ShapeList } from './ShapeList';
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
const OVERVIEW_SIZE = 256;

/** The whole grid at a low resolution, which fills in around the sharp layer until the camera comes to rest. */
const OVERVIEW: PlanView = {
    width: OVERVIEW_SIZE,
    height: OVERVIEW_SIZE,
    left: 0,
    top: 0,
    cellSize: OVERVIEW_SIZE / GRID_SIZE,
};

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
    const [restingView, setRestingView] = useState(() => camera.getView());
    const { keyDoors } = floors[floorIndex];
    const lowerTiles = floorIndex > 0 ? floors[floorIndex - 1].tiles : EMPTY_TILES;
    const floorShapes = useMemo(() => listFloorShapes(layout, keyDoors, lowerTiles), [layout, keyDoors, lowerTiles]);

    const planStyle = useAnimatedStyle(() => {
        const { left, top, cellSize } = view.get();
        return { transform: [{ translateX: left }, { translateY: top }, { scale: cellSize / CELL_SIZE }] };
    });
    const previewProps = useAnimatedProps(() => ({ d: previewPath.get() }));
    const showPreview = (cellIndices: number[]) => previewPath.set(createGlyphPath(cellIndices, GLYPHS.cell));
    const updateRestingView = () => setRestingView(camera.getView());
    const gesture = createPlanGesture({
        camera,
        recorder,
        tool,
        onPreview: showPreview,
        onStroke,
        onRelease: updateRestingView,
    });

    function handleLayout({ nativeEvent: { layout: size } }: LayoutChangeEvent): void {
        camera.setViewportSize(size.width, size.height, () => calculatePlanBounds(floors));
        updateRestingView();
    }

    function zoomOut(): void {
        camera.zoomBy(ZOOM_OUT_FACTOR);
        updateRestingView();
    }

    function resetView(): void {
        camera.frameBounds(calculatePlanBounds(floors));
        updateRestingView();
    }

    return (
        <>
            <GestureDetector gesture={gesture}>
                <View
                    accessible
                    role="img"
                    aria-label={translate('structure.plan.label', { floorNumber: floorIndex + 1 })}
                    {...cursorProps}
                    collapsable={false}
                    onLayout={handleLayout}
                    style={StyleSheet.absoluteFill}
                >
                    {restingView.width > 0 && (
                        <Animated.View style={[styles.plan, planStyle]}>
                            <PlanLayer view={OVERVIEW}>
                                <ShapeList shapes={floorShapes} />
                            </PlanLayer>
                            <PlanLayer view={restingView}>
                                <ShapeList shapes={floorShapes} />
                                <ShapeList shapes={listMarkerShapes(selectedCells, problemCells)} />
                            </PlanLayer>
                            <FloorBadges floors={floors} floorIndex={floorIndex} />
                            {/* A layer of its own, so that a finger move does not rasterise the floor again. */}
                            {tool !== 'select' && (
                                <PlanLayer view={restingView}>
                                    <AnimatedPath
                                        animatedProps={previewProps}
                                        fill={tool === 'erase' ? planColors.erasePreview : planColors.drawPreview}
                                    />
                                </PlanLayer>
                            )}
                        </Animated.View>
                    )}
                </View>
            </GestureDetector>
            <ViewportControls side="left">
                <IconButton
                    label={translate('structure.plan.zoomOut')}
                    icon={ZoomOut}
                    variant="overlay"
                    onPress={zoomOut}
                />
            </ViewportControls>
            <ViewportControls side="right">
                <ResetViewButton onPress={resetView} />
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
});
