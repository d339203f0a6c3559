import { colord } from 'colord';

/** An RGBA8 pixel read as one little-endian uint32: `0xAABBGGRR`. */
export type Color = number;

type Channels = { red: number; green: number; blue: number; alpha: number };

export const TRANSPARENT: Color = 0;

/** Packs four channels, each between 0 and 255. Fractions are truncated. */
export function packColor(red: number, green: number, blue: number, alpha = 255): Color {
    return ((alpha << 24) | (blue << 16) | (green << 8) | red) >>> 0;
}

export function unpackColor(color: Color): Channels {
    return { red: color & 0xff, green: (color >>> 8) & 0xff, blue: (color >>> 16) & 0xff, alpha: getAlpha(color) };
}

export function getAlpha(color: Color): number {
    return color >>> 24;
}

export function setAlpha(color: Color, alpha: number): Color {
    return ((alpha << 24) | (color & 0xffffff)) >>> 0;
}

/** Returns the perceived brightness between 0 and 255, with the weights of Rec. 601. */
export function getLuma(color: Color): number {
    // Runs once per pixel, so it avoids the object that `unpackColor` allocates.
    return 0.299 * (color & 0xff) + 0.587 * ((color >>> 8) & 0xff) + 0.114 * ((color >>> 16) & 0xff);
}

/** Parses `#RRGGBB` or `#RRGGBBAA`. */
export function parseHexColor(hex: string): Color {
    const { r, g, b, a } = colord(hex).toRgb();
    return packColor(r, g, b, Math.round(a * 255));
}

/** Formats `color` as `#rrggbb`, without its alpha. */
export function formatHexColor(color: Color): string {
    const { red, green, blue } = unpackColor(color);
    return colord({ r: red, g: green, b: blue }).toHex();
}

/** Interpolates each channel: `ratio` 0 gives `startColor` and 1 gives `endColor`. */
export function mixColors(startColor: Color, endColor: Color, ratio: number): Color {
    const start = unpackColor(startColor);
    const end = unpackColor(endColor);
    const mixChannel = (channel: keyof Channels) =>
        Math.round(start[channel] + (end[channel] - start[channel]) * ratio);
    return packColor(mixChannel('red'), mixChannel('green'), mixChannel('blue'), mixChannel('alpha'));
}
