import { FACE_STAMPS } from './faces';
import { PATTERN_STAMPS } from './patterns';
import { SHAPE_STAMPS } from './shapes';

/** Paint stamps by category and id. Each is between 2×2 and 8×8 pixels, so that it fits an 8×8 face. */
export const STAMPS_BY_CATEGORY = {
    faces: FACE_STAMPS,
    shapes: SHAPE_STAMPS,
    patterns: PATTERN_STAMPS,
};
