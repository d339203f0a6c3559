export const STRUCTURE_SAMPLES = {};
