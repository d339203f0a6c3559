import type { Drop } from '@/core/mod/dropSchema';
import type { MobSettings } from '@/core/mod/mob/mobSchema';
import { createVanillaReference } from '@/core/mod/reference';
import type { FaceName } from '@/core/model/faces';
import type { PartType, Vector3 } from '@/core/model/modelSchema';
import type { PixelGrid } from '@/core/paint/pixelGrid';

export const MOB_CATEGORIES = ['monster', 'animal', 'flying', 'water', 'people', 'fantasy'] as const;

type MobCategory = (typeof MOB_CATEGORIES)[number];

/** A stripe around a box, parallel to the face `from`. */
export type Band = {
    from: FaceName;
    /** The distance in pixels from that face to the start of the stripe. Defaults to 0. */
    offset?: number;
    thickness: number;
    color: string;
    /** Extends the far edge by one pixel at random positions. */
    isRagged?: boolean;
};

/**
 * How one box is painted: `color`, then `bands` in order, then the decals.
 *
 * A decal starts at the top of its face and is centred horizontally. `.` keeps the texel, `_` erases it, and any
 * other character is a key of the base's `legend`. Lowercase letters are shaded like `color`; the rest are flat.
 */
export type PartPaint = {
    color: string;
    bands?: Band[];
    /** Drawn as seen from the front, so the mob's right side is on the left. `back` has the same orientation. */
    front?: PixelGrid;
    back?: PixelGrid;
    /** Drawn with the mob facing right, and applied to both sides. */
    side?: PixelGrid;
    /** Drawn with the mob facing down and its right side on the left. `bottom` has the same orientation. */
    top?: PixelGrid;
    bottom?: PixelGrid;
    /** Projects the part's only decal through the box onto all six faces, to cut out a wing or a fin. */
    isExtruded?: boolean;
};

export type BasePart = PartPaint & {
    /** In snake case. It becomes the part id. */
    name: string;
    type: PartType;
    parent?: string;
    size: Vector3;
    origin: Vector3;
    rotation?: Vector3;
    pivotRatio?: Vector3;
    /** The part describes `<name>_right`, at negative x, and its reflection is added as `<name>_left`. */
    isPaired?: boolean;
};

/** The game's sound event names. The game is silent, or uses its default, for a missing one. */
export type SoundSet = { ambient?: string; hurt?: string; death?: string; step?: string };

/** A painted box model. */
export type ModelArt = {
    /** The colour of each decal character. */
    legend: Record<string, string>;
    parts: BasePart[];
};

/** A plain body that a creature can start from. */
export type BodyPlan = ModelArt & { settings: Partial<MobSettings> };

export type MobBase = ModelArt & {
    categories: MobCategory[];
    settings: Pick<MobSettings, 'healthHearts' | 'attackDamage' | 'speedBps' | 'behavior'> & Partial<MobSettings>;
    sounds: SoundSet;
};

export function createVanillaDrop(itemName: string, minCount: number, maxCount: number, chancePercent = 100): Drop {
    return { item: createVanillaReference(itemName), minCount, maxCount, chancePercent };
}
