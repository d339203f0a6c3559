import type { Part, Vector3 } from './modelSchema';

export type Box = Pick<Part, 'origin' | 'size'>;

const CENTER_RATIO: Vector3 = [0.5, 0.5, 0.5];

/** Returns the point in model space about which `part` rotates. */
export function getPivot(part: Part, parent: Part | undefined): Vector3 {
    return getBoxPoint(part, part.pivotRatio ?? derivePivotRatio(part, parent));
}

export function getBoxCenter(box: Box): Vector3 {
    return getBoxPoint(box, CENTER_RATIO);
}

export function isOnRightSide(box: Box): boolean {
    return getBoxCenter(box)[0] < 0;
}

/** True for a limb that sticks out sideways, such as a spider's leg. */
export function isSidewaysLimb({ size: [width, height, depth] }: Box): boolean {
    return width > height && width > depth;
}

function getBoxPoint({ origin, size }: Box, ratio: Vector3): Vector3 {
    return [origin[0] + size[0] * ratio[0], origin[1] + size[1] * ratio[1], origin[2] + size[2] * ratio[2]];
}

function derivePivotRatio(part: Part, parent: Part | undefined): Vector3 {
    const innerEdgeRatio: Vector3 = [isOnRightSide(part) ? 1 : 0, 0.5, 0.5];
    switch (part.type) {
        case 'arm':
        case 'leg':
            return isSidewaysLimb(part) ? innerEdgeRatio : [0.5, 1, 0.5];
        case 'head': {
            const isInFrontOfParent = parent !== undefined && getBoxCenter(part)[2] < parent.origin[2];
            return isInFrontOfParent ? [0.5, 0.5, 1] : [0.5, 0, 0.5];
        }
        case 'tail':
            return [0.5, 0.5, 0];
        case 'wing':
            return innerEdgeRatio;
        case 'body':
        case 'other':
            return CENTER_RATIO;
    }
}
