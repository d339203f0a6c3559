import { memoize } from 'es-toolkit/function/memoize';

import { FACE_STAMPS } from './faces';
import { PATTERN_STAMPS } from './patterns';
import { SHAPE_STAMPS } from './shapes';
import { renderSprite } from '../sprites/sprite';

/** Paint stamps by category and id. Each is between 2×2 and 8×8 pixels, so that it fits an 8×8 face. */
const STAMPS_BY_CATEGORY = {
    faces: FACE_STAMPS,
    shapes: SHAPE_STAMPS,
    patterns: PATTERN_STAMPS,
};

const STAMPS = { ...FACE_STAMPS, ...SHAPE_STAMPS, ...PATTERN_STAMPS };

type StampCategory = keyof typeof STAMPS_BY_CATEGORY;
export type StampId = keyof typeof STAMPS;

export const STAMP_CATEGORIES: StampCategory[] = ['faces', 'shapes', 'patterns'];

export function listStampIds(category: StampCategory): StampId[] {
    return Object.keys(STAMPS_BY_CATEGORY[category]).filter((id): id is StampId => id in STAMPS);
}

/** The result is shared and must not be changed. */
export const getStampBitmap = memoize((stampId: StampId) => renderSprite(STAMPS[stampId]));
