export const ITEM_SAMPLES = {};
