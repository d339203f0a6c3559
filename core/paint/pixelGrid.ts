/** Pixel art as text: one line per row and one character per pixel. Indentation and blank lines are ignored. */
export type PixelGrid = string;

export function parsePixelGrid(grid: PixelGrid): string[] {
    return grid.trim().split(/\s+/);
}
