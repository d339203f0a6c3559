export const CREATURE_SAMPLES = {};
