import { clamp } from 'es-toolkit/math/clamp';
import { round } from 'es-toolkit/math/round';

import type { MobSettings } from '@/core/mod/mob/mobSchema';
import { PIXELS_PER_BLOCK, type PartType } from '@/core/model/modelSchema';
import { combineBounds } from '@/core/model/quads';

import { getBoundsSize, type ModelMetrics } from '../measureModel';
import { getProjectileStyle } from './attack';

/** In blocks, before the game applies `minecraft:scale`. */
export type CollisionBox = { width: number; height: number };

const SOLID_PART_TYPES: PartType[] = ['body', 'head', 'leg'];
const MIN_SCALED_SIZE_BLOCKS = 0.25;
// A larger flyer snags on one-block steps and never reaches its target.
const MAX_CHASING_FLYER_SIZE_BLOCKS = 1.5;

export function calculateCollisionBox(mob: MobSettings, { bounds, partBounds }: ModelMetrics): CollisionBox {
    const solidParts = partBounds.filter(({ type }) => SOLID_PART_TYPES.includes(type));
    const solidBounds = solidParts.length > 0 ? combineBounds(solidParts) : bounds;
    const [widthPx, , depthPx] = getBoundsSize(solidBounds);
    const isChasingFlyer = mob.canFly && mob.behavior !== 'peaceful' && getProjectileStyle(mob) === null;
    const maxScaledSize = isChasingFlyer ? MAX_CHASING_FLYER_SIZE_BLOCKS : Infinity;

    function convertToBlocks(sizePx: number): number {
        const scaledSize = clamp((sizePx / PIXELS_PER_BLOCK) * mob.scale, MIN_SCALED_SIZE_BLOCKS, maxScaledSize);
        return round(scaledSize / mob.scale, 3);
    }

    return {
        // One width serves both horizontal axes.
        width: convertToBlocks((widthPx + depthPx) / 2),
        // One pixel of clearance lets a model that is two blocks tall pass a doorway.
        height: convertToBlocks(solidBounds.max[1] - 1),
    };
}
