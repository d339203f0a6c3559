export const MECHANIC_SAMPLES = {};
