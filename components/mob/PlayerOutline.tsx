import { colors } from '@/components/ui/theme';
import { createHumanoidParts } from '@/core/catalog/mobs/bodyPlans';
import type { Vector3 } from '@/core/model/modelSchema';
import { getBoxCenter } from '@/core/model/pivot';
import { calculateBounds, type Bounds } from '@/core/model/quads';

const PAINT = { color: colors.link };
const PLAYER_PARTS = createHumanoidParts({ head: PAINT, body: PAINT, arm: PAINT, leg: PAINT });
const PLAYER_BOXES = PLAYER_PARTS.flatMap((part) => {
    const [x, y, z] = getBoxCenter(part);
    return (part.isPaired ? [x, -x] : [x]).map((centerX) => ({
        center: [centerX, y, z] satisfies Vector3,
        size: part.size,
    }));
});
const PLAYER_WIDTH_PX = 16;
const PLAYER_HEIGHT_PX = 32;
// A player is 1.8 blocks tall, and the model is 2.
const PLAYER_MODEL_SCALE = 0.9;
// Extra room beside the player, relative to the mob's width, so that the viewport's buttons do not cover it.
const CONTROL_CLEARANCE_RATIO = 0.25;

type PlayerPlacement = { position: Vector3; scale: number; sceneBounds: Bounds };

/** Stands a player beside a mob. The mob keeps its model units, so the player shrinks as `mobScale` grows. */
export function positionPlayer({ min, max }: Bounds, mobScale: number): PlayerPlacement {
    const scale = PLAYER_MODEL_SCALE / mobScale;
    const position: Vector3 = [min[0] - PLAYER_WIDTH_PX * scale * 0.75, min[1], (min[2] + max[2]) / 2];
    const outerCorner: Vector3 = [
        position[0] - (PLAYER_WIDTH_PX * scale) / 2 - (max[0] - min[0]) * CONTROL_CLEARANCE_RATIO,
        min[1] + PLAYER_HEIGHT_PX * scale,
        position[2],
    ];
    return { position, scale, sceneBounds: calculateBounds([min, max, outerCorner]) };
}

export function PlayerOutline({ position, scale }: PlayerPlacement) {
    return (
        <group position={position} scale={scale}>
            {PLAYER_BOXES.map(({ center, size }, index) => (
                <mesh key={index} position={center} scale={0.96}>
                    <boxGeometry args={size} />
                    <meshLambertMaterial color={PAINT.color} transparent opacity={0.45} />
                </mesh>
            ))}
        </group>
    );
}
