import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';

import { createBitmap, type Bitmap } from './bitmap';
import { getAlpha, getLuma, mixColors, parseHexColor, setAlpha, type Color } from './color';

/** Each ramp runs from the darkest shade to the lightest. */
const RECOLOR_RAMPS = {
    fire: ['#2B0A0A', '#9E1F12', '#EE5420', '#FFA62B', '#FFF2A8'],
    ice: ['#111F4A', '#2B58B8', '#55A9E8', '#A3E3F7', '#F5FEFF'],
    gold: ['#38200A', '#99600F', '#E2A51E', '#FFD84A', '#FFF9D1'],
    shadow: ['#06040C', '#181327', '#2F2549', '#54427F', '#C9A6FF'],
    toxic: ['#170E29', '#1F5C2B', '#4FB81F', '#A8F02B', '#F4FFB0'],
    candy: ['#4A1445', '#C9368F', '#FF7DBB', '#FFC2DF', '#D9FBFF'],
    ocean: ['#04182B', '#0A4A6E', '#0F8F9E', '#45D6BD', '#DEFFF2'],
    forest: ['#1C130B', '#54391D', '#47772C', '#86B847', '#E9F2B8'],
    galaxy: ['#0A0826', '#2C1C85', '#7236D9', '#DB66E8', '#BDF6FF'],
    ruby: ['#24040F', '#730C28', '#C71A3E', '#F75C72', '#FFE0E3'],
    sunset: ['#241245', '#8A2B7D', '#EB5470', '#FF9E5E', '#FFEDB3'],
    cookie: ['#1F0F0A', '#4D2716', '#824A27', '#C48A52', '#FFF0D6'],
    steel: ['#15181F', '#434B5C', '#7F8A9E', '#BFC8D6', '#FAFCFF'],
    ghost: ['#2C3557', '#8C9BC7', '#C3D0EE', '#E4ECFC', '#FFFFFF'],
};

export type RecolorPreset = keyof typeof RECOLOR_RAMPS;

export const RECOLOR_PRESETS = Object.keys(RECOLOR_RAMPS).filter((id): id is RecolorPreset => id in RECOLOR_RAMPS);

/** The luma difference that spans a whole ramp. Below 255, it raises the contrast slightly. */
const RAMP_LUMA_SPAN = 210;
const LUMA_LEVEL_COUNT = 256;

/** Returns a copy of `bitmap` in the colours of `preset`. Alpha and the order from dark to light are kept. */
export function recolorBitmap(bitmap: Bitmap, preset: RecolorPreset): Bitmap {
    const { width, height, pixels } = bitmap;
    const { lumas, meanLuma } = measureLumas(bitmap);
    const ramp = RECOLOR_RAMPS[preset].map(parseHexColor);
    // The mean maps to the middle of the ramp, so that very dark and very light textures take the hue too.
    const colorsByLuma = range(LUMA_LEVEL_COUNT).map((luma) =>
        sampleRamp(ramp, clamp(0.5 + (luma - meanLuma) / RAMP_LUMA_SPAN, 0, 1)),
    );

    const result = createBitmap(width, height);
    for (let index = 0; index < pixels.length; index++) {
        const alpha = getAlpha(pixels[index]);
        if (alpha > 0) result.pixels[index] = setAlpha(colorsByLuma[lumas[index]], alpha);
    }
    return result;
}

/** Returns the rounded luma of each visible pixel, and the mean of those. */
function measureLumas({ pixels }: Bitmap): { lumas: Uint8ClampedArray; meanLuma: number } {
    const lumas = new Uint8ClampedArray(pixels.length);
    let lumaSum = 0;
    let visibleCount = 0;
    for (let index = 0; index < pixels.length; index++) {
        if (getAlpha(pixels[index]) === 0) continue;
        lumas[index] = getLuma(pixels[index]);
        lumaSum += lumas[index];
        visibleCount++;
    }
    return { lumas, meanLuma: lumaSum / Math.max(visibleCount, 1) };
}

function sampleRamp(ramp: Color[], ratio: number): Color {
    const position = ratio * (ramp.length - 1);
    return mixColors(ramp[Math.floor(position)], ramp[Math.ceil(position)], position % 1);
}
