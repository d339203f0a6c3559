// A position is [x, y, z], with +x east and +z south. Yaw 0 faces south and 90 west; pitch 90 faces down.

export function calculateDistance(first, second) {
    return Math.hypot(...first.map((value, axis) => value - second[axis]));
}

export function calculateViewDirection({ yaw, pitch }) {
    const [yawRadians, pitchRadians] = [yaw, pitch].map((degrees) => (degrees * Math.PI) / 180);
    const horizontalLength = Math.cos(pitchRadians);
    return [
        -Math.sin(yawRadians) * horizontalLength,
        -Math.sin(pitchRadians),
        Math.cos(yawRadians) * horizontalLength,
    ].map(removeRoundingError);
}

/** Maps `yaw` into the range from -180 to 180 that the game stores. */
export function normalizeYaw(yaw) {
    return yaw - 360 * Math.floor((yaw + 180) / 360);
}

/** Resolves an absolute or `~` coordinate. */
export function resolveCoordinate({ prefix, value }, origin) {
    return removeRoundingError(prefix === '~' ? origin + value : value);
}

/** Resolves three absolute, `~` or `^` coordinates against the position and rotation of `context`. */
export function resolvePosition(coordinates, { position, yaw, pitch }) {
    if (coordinates[0].prefix !== '^') {
        return coordinates.map((coordinate, axis) => resolveCoordinate(coordinate, position[axis]));
    }
    const left = calculateViewDirection({ yaw: yaw - 90, pitch: 0 });
    const up = calculateViewDirection({ yaw, pitch: pitch - 90 });
    const forward = calculateViewDirection({ yaw, pitch });
    const [leftOffset, upOffset, forwardOffset] = coordinates.map(({ value }) => value);
    return position.map((origin, axis) =>
        removeRoundingError(origin + left[axis] * leftOffset + up[axis] * upOffset + forward[axis] * forwardOffset),
    );
}

/** Returns the position at which an entity stands on the block at `blockPosition`. */
export function getPositionAbove(blockPosition) {
    const [x, y, z] = blockPosition.map(Math.floor);
    return [x + 0.5, y + 1, z + 0.5];
}

/** Adding 0 turns -0 into 0, which Jest tells apart. */
function removeRoundingError(value) {
    return Math.round(value * 1e9) / 1e9 + 0;
}
