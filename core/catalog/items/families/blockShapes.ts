import type { IconBox } from '../itemIcon';

export const SLAB: IconBox[] = [{ origin: [0, 0, 0], size: [16, 8, 16] }];
export const STAIRS: IconBox[] = [...SLAB, { origin: [0, 8, 8], size: [16, 8, 8] }];
export const PLATE: IconBox[] = [{ origin: [0, 0, 0], size: [16, 2, 16] }];
export const PANE: IconBox[] = [{ origin: [0, 0, 0], size: [16, 16, 2] }];
export const BUTTON: IconBox[] = [{ origin: [0, 0, 0], size: [12, 8, 4] }];
export const WALL: IconBox[] = [
    { origin: [0, 0, 1], size: [16, 12, 6] },
    { origin: [4, 0, 0], size: [8, 16, 8] },
];
export const FENCE: IconBox[] = [
    { origin: [0, 0, 0], size: [4, 16, 4] },
    { origin: [14, 0, 0], size: [4, 16, 4] },
    { origin: [4, 4, 1], size: [10, 3, 2] },
    { origin: [4, 11, 1], size: [10, 3, 2] },
];
export const GATE: IconBox[] = [...FENCE, { origin: [7, 7, 1], size: [4, 4, 2] }];
export const SHELF: IconBox[] = [
    { origin: [0, 0, 4], size: [16, 16, 2] },
    { origin: [0, 0, 0], size: [16, 3, 4] },
    { origin: [0, 13, 0], size: [16, 3, 4] },
];
export const TABLE: IconBox[] = [
    { origin: [0, 0, 0], size: [16, 2, 16] },
    { origin: [4, 2, 4], size: [8, 11, 8] },
    { origin: [0, 13, 0], size: [16, 3, 16] },
];
