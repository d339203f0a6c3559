import { parsePixelGrid, type PixelGrid } from '@/core/paint/pixelGrid';

import type { Band, BasePart } from '../mobBase';

/** A flat weapon or tool, one pixel thick. */
export type HeldItem = {
    name: string;
    color: string;
    bands?: Band[];
    /** The item drawn upright and facing right. Its dimensions are the size of the box. */
    side: PixelGrid;
    /** The distance in pixels from the bottom of the item to the hand. Negative if the item rests on the hand. */
    gripHeight: number;
    /** The forward rotation of the arm, where 90 is horizontal. */
    armLiftDegrees: number;
    /** The forward lean of the item, where 0 is vertical. */
    tiltDegrees: number;
};

// Turning the arm outwards keeps the item clear of the face in the three-quarter view.
const ARM_YAW_DEGREES = -20;

const BOW = `
    .._____
    ....___
    .__..__
    .___.._
    .____._
    .____..
    .____..
    .___...
    .___...
    .___...
    .____..
    .____..
    .____._
    .___.._
    .__..__
    ....___
    .._____
`;

const SWORD = `
    ___.___
    __...__
    __...__
    __...__
    __...__
    __...__
    __...__
    __...__
    __...__
    __...__
    __...__
    .......
    ___.___
    ___.___
    ___.___
    ___.___
    ___.___
    __...__
`;

const AXE = `
    _.___.___._
    ...__.__...
    ...........
    ...........
    ...........
    ...__.__...
    _.___.___._
    _____._____
    _____._____
    _____._____
    _____._____
    _____._____
    _____._____
    _____._____
    _____._____
    _____._____
    _____._____
    _____._____
`;

export function createBow(woodColor: string, stringColor: string): HeldItem {
    return {
        name: 'bow',
        color: woodColor,
        bands: [{ from: 'back', thickness: 1, color: stringColor }],
        side: BOW,
        gripHeight: 8.5,
        armLiftDegrees: 80,
        tiltDegrees: 5,
    };
}

export function createSword(bladeColor: string, hiltColor: string): HeldItem {
    return {
        name: 'sword',
        color: bladeColor,
        bands: [{ from: 'bottom', thickness: 7, color: hiltColor }],
        side: SWORD,
        gripHeight: 3.5,
        armLiftDegrees: 60,
        tiltDegrees: 20,
    };
}

export function createAxe(bladeColor: string, handleColor: string): HeldItem {
    return {
        name: 'axe',
        color: bladeColor,
        bands: [{ from: 'back', offset: 5, thickness: 1, color: handleColor }],
        side: AXE,
        gripHeight: 4,
        armLiftDegrees: 55,
        tiltDegrees: 22,
    };
}

/** Replaces the pair named `arm` with two single arms, and raises the left one with `item` in its hand. */
export function equipItem(item: HeldItem, parts: BasePart[]): BasePart[] {
    return parts.flatMap((part) => (part.name === 'arm' ? createEquippedArms(item, part) : [part]));
}

function createEquippedArms({ gripHeight, armLiftDegrees, tiltDegrees, ...item }: HeldItem, arm: BasePart): BasePart[] {
    const [rightX, armY, armZ] = arm.origin;
    const [armWidth, , armDepth] = arm.size;
    const leftX = -(rightX + armWidth);
    const handY = armY + 1;
    const rows = parsePixelGrid(item.side);
    const itemHeight = rows.length;
    const itemDepth = rows[0].length;

    return [
        { ...arm, name: 'arm_right', isPaired: false },
        {
            ...arm,
            name: 'arm_left',
            isPaired: false,
            origin: [leftX, armY, armZ],
            rotation: [-armLiftDegrees, ARM_YAW_DEGREES, 0],
        },
        {
            ...item,
            type: 'other',
            parent: 'arm_left',
            size: [1, itemHeight, itemDepth],
            origin: [leftX + (armWidth - 1) / 2, handY - gripHeight, armZ + (armDepth - itemDepth) / 2],
            rotation: [armLiftDegrees + tiltDegrees, 0, 0],
            pivotRatio: [0.5, gripHeight / itemHeight, 0.5],
            isExtruded: true,
        },
    ];
}
