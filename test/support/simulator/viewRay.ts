import { calculateViewDirection } from './coordinates';
import { isAlive } from './entities';
import { assertSupportedKeys } from './worldState';

export const EYE_HEIGHT_BLOCKS = 1.62;
const HIT_RADIUS_BLOCKS = 0.5;

/**
 * Returns `{ entity, distance }` for each entity that `viewer` looks at, in no particular order. An entity counts as
 * a sphere around its eyes, and blocks do not stop the ray.
 */
export function castViewRay(state, viewer, options) {
    assertSupportedKeys('the ray cast options', options, ['maxDistance']);
    const { maxDistance = Infinity } = options;
    const direction = calculateViewDirection(viewer);
    return state.entities
        .filter((entity) => entity !== viewer && entity.dimension === viewer.dimension && isAlive(entity))
        .flatMap((entity) => {
            const offset = entity.position.map((value, axis) => value - viewer.position[axis]);
            const distance = offset.reduce((sum, value, axis) => sum + value * direction[axis], 0);
            const deviation = Math.hypot(...offset.map((value, axis) => value - distance * direction[axis]));
            return distance > 0 && distance <= maxDistance && deviation <= HIT_RADIUS_BLOCKS
                ? { entity, distance }
                : [];
        });
}
