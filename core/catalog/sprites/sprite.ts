import { createBitmap, type Bitmap } from '@/core/paint/bitmap';
import { parseHexColor } from '@/core/paint/color';
import { parsePixelGrid, type PixelGrid } from '@/core/paint/pixelGrid';

const TRANSPARENT_CHARACTER = '.';

/** Flat pixel art. `legend` gives the hex colour of every character of `grid` except `.`, which is transparent. */
export type Sprite = { grid: PixelGrid; legend: Record<string, string> };

export function renderSprite({ grid, legend }: Sprite): Bitmap {
    const rows = parsePixelGrid(grid);
    const colors = new Map(Object.entries(legend).map(([character, hex]) => [character, parseHexColor(hex)]));
    const bitmap = createBitmap(rows[0].length, rows.length);
    rows.forEach((row, y) => {
        if (row.length !== bitmap.width) {
            throw new RangeError(`grid row ${y} must have ${bitmap.width} characters, got "${row}"`);
        }
        [...row].forEach((character, x) => {
            if (character === TRANSPARENT_CHARACTER) return;
            const color = colors.get(character);
            if (color === undefined) throw new Error(`legend has no "${character}", used in grid row "${row}"`);
            bitmap.pixels[y * bitmap.width + x] = color;
        });
    });
    return bitmap;
}
