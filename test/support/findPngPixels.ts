import { range } from 'es-toolkit';
import { PNG } from 'pngjs';

/** Decodes `png` with pngjs and lists the [x, y] of every opaque pixel of `hexColor` (`#rrggbb`), row by row. */
export function findPngPixels(png, hexColor) {
    const { width, height, data } = PNG.sync.read(Buffer.from(png));
    return range(width * height)
        .filter((index) => `#${data.toString('hex', index * 4, index * 4 + 4)}` === `${hexColor}ff`)
        .map((index) => [index % width, Math.floor(index / width)]);
}
