/** Clockwise. North is the top of the plan. */
export const DIRECTIONS = ['north', 'east', 'south', 'west'] as const;

export type Direction = (typeof DIRECTIONS)[number];

/** As in the game, x increases to the east and z to the south. */
export type Position = { x: number; z: number };

const OFFSETS: Record<Direction, Position> = {
    north: { x: 0, z: -1 },
    east: { x: 1, z: 0 },
    south: { x: 0, z: 1 },
    west: { x: -1, z: 0 },
};

export function offsetPosition({ x, z }: Position, direction: Direction, distance = 1): Position {
    return { x: x + OFFSETS[direction].x * distance, z: z + OFFSETS[direction].z * distance };
}

/** Rotates clockwise by `quarterTurnCount`, which must not be negative. */
export function rotateDirection(direction: Direction, quarterTurnCount: number): Direction {
    return DIRECTIONS[(DIRECTIONS.indexOf(direction) + quarterTurnCount) % DIRECTIONS.length];
}

export function reverseDirection(direction: Direction): Direction {
    return rotateDirection(direction, 2);
}
