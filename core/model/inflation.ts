import type { Part } from './modelSchema';
import { AXES } from './vector';

const INFLATION_STEP_PX = 0.02;

/**
 * Returns, by part index, how far each box's faces move outwards. Touching boxes with a coplanar face get
 * different values, because the depth test would otherwise make that face flicker.
 */
export function calculateInflations(parts: Part[]): number[] {
    const levels: number[] = [];
    for (const part of parts) {
        const usedLevels = levels.filter((_, otherIndex) => hasCoplanarFace(part, parts[otherIndex]));
        let level = 0;
        while (usedLevels.includes(level)) level++;
        levels.push(level);
    }
    return levels.map((level) => level * INFLATION_STEP_PX);
}

function hasCoplanarFace(first: Part, second: Part): boolean {
    const isTouching = AXES.every(
        (axis) =>
            first.origin[axis] <= getMaxCoordinate(second, axis) &&
            second.origin[axis] <= getMaxCoordinate(first, axis),
    );
    return (
        isTouching &&
        AXES.some(
            (axis) =>
                first.origin[axis] === second.origin[axis] ||
                getMaxCoordinate(first, axis) === getMaxCoordinate(second, axis),
        )
    );
}

function getMaxCoordinate(part: Part, axis: number): number {
    return part.origin[axis] + part.size[axis];
}
