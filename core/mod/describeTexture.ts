import { maxBy, range } from 'es-toolkit';

import type { Bitmap } from '@/core/paint/bitmap';
import { formatHexColor, getAlpha, packColor, unpackColor, type Color } from '@/core/paint/color';

import type { Texture } from './textureSchema';

const MAX_COLOR_SAMPLE_COUNT = 2048;
const MIN_SECONDARY_COLOR_DISTANCE = 100;
const FALLBACK_COLOR = packColor(128, 128, 128);

export function describeTexture(id: string, bitmap: Bitmap): Texture {
    const colorCounts = countSampledColors(bitmap);
    const primaryColor = findMostFrequentColor(colorCounts) ?? FALLBACK_COLOR;
    const contrastingCounts = colorCounts.filter(
        ([color]) => calculateColorDistance(color, primaryColor) >= MIN_SECONDARY_COLOR_DISTANCE,
    );
    return {
        id,
        width: bitmap.width,
        height: bitmap.height,
        opacity: getOpacity(bitmap),
        primaryColor: formatHexColor(primaryColor),
        secondaryColor: formatHexColor(findMostFrequentColor(contrastingCounts) ?? primaryColor),
    };
}

function getOpacity({ pixels }: Bitmap): Texture['opacity'] {
    if (pixels.every((color) => getAlpha(color) === 0)) return 'transparent';
    return pixels.every((color) => getAlpha(color) === 255) ? 'opaque' : 'partial';
}

function countSampledColors({ pixels }: Bitmap): [Color, number][] {
    // An odd stride visits every column of a power-of-two texture.
    const stride = Math.floor(pixels.length / MAX_COLOR_SAMPLE_COUNT) | 1;
    const counts = new Map<Color, number>();
    for (const index of range(0, pixels.length, stride)) {
        const color = pixels[index];
        if (getAlpha(color) > 0) counts.set(color, (counts.get(color) ?? 0) + 1);
    }
    return [...counts];
}

function findMostFrequentColor(colorCounts: [Color, number][]): Color | undefined {
    return maxBy(colorCounts, ([, count]) => count)?.[0];
}

function calculateColorDistance(firstColor: Color, secondColor: Color): number {
    const first = unpackColor(firstColor);
    const second = unpackColor(secondColor);
    return Math.hypot(first.red - second.red, first.green - second.green, first.blue - second.blue);
}
