import type { Bitmap } from '@/core/paint/bitmap';
import { formatHexColor, getAlpha, packColor, unpackColor, type Color } from '@/core/paint/color';
import { countColors } from '@/core/paint/countColors';

import type { Texture } from './textureSchema';

const MAX_COLOR_SAMPLE_COUNT = 2048;
const MIN_SECONDARY_COLOR_DISTANCE = 100;
const FALLBACK_COLOR = packColor(128, 128, 128);

export function describeTexture(id: string, bitmap: Bitmap): Texture {
    // An odd stride visits every column of a power-of-two texture.
    const stride = Math.floor(bitmap.pixels.length / MAX_COLOR_SAMPLE_COUNT) | 1;
    const colorsByFrequency = countColors(bitmap, stride).map(({ color }) => color);
    const primaryColor = colorsByFrequency.at(0) ?? FALLBACK_COLOR;
    const contrastingColor = colorsByFrequency.find(
        (color) => calculateColorDistance(color, primaryColor) >= MIN_SECONDARY_COLOR_DISTANCE,
    );
    return {
        id,
        width: bitmap.width,
        height: bitmap.height,
        opacity: getOpacity(bitmap),
        primaryColor: formatHexColor(primaryColor),
        secondaryColor: formatHexColor(contrastingColor ?? primaryColor),
    };
}

function getOpacity({ pixels }: Bitmap): Texture['opacity'] {
    if (pixels.every((color) => getAlpha(color) === 0)) return 'transparent';
    return pixels.every((color) => getAlpha(color) === 255) ? 'opaque' : 'partial';
}

function calculateColorDistance(firstColor: Color, secondColor: Color): number {
    const first = unpackColor(firstColor);
    const second = unpackColor(secondColor);
    return Math.hypot(first.red - second.red, first.green - second.green, first.blue - second.blue);
}
