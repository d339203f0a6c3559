import { colord } from 'colord';
import { clamp } from 'es-toolkit/math/clamp';

import type { Sprite } from '@/core/catalog/sprites/sprite';
import type { PixelGrid } from '@/core/paint/pixelGrid';

/** The hex mid tone of each ramp that a grid uses. */
export type RampColors = [string] | [string, string] | [string, string, string];

const RAMP_CHARACTERS = ['odmlh', 'ODMLH', '01234'];
const FIXED_LEGEND = { w: '#FFFFFF', k: '#17131F' };

const SHADOW_HUE_DEGREES = 250;
const LIGHT_HUE_DEGREES = 55;
const HUE_SHIFT_DEGREES = 6;

/**
 * Colours `grid` by the legend that all item icons share. `w` is white, `k` is black and `.` is transparent.
 *
 * | Ramp        | Outline | Dark | Mid | Light | Highlight |
 * | ----------- | ------- | ---- | --- | ----- | --------- |
 * | `colors[0]` | o       | d    | m   | l     | h         |
 * | `colors[1]` | O       | D    | M   | L     | H         |
 * | `colors[2]` | 0       | 1    | 2   | 3     | 4         |
 */
export function createRampSprite(grid: PixelGrid, colors: RampColors): Sprite {
    const rampEntries = colors.flatMap((midHex, rampIndex) =>
        createRamp(midHex).map((hex, toneIndex) => [RAMP_CHARACTERS[rampIndex][toneIndex], hex] as const),
    );
    return { grid, legend: { ...FIXED_LEGEND, ...Object.fromEntries(rampEntries) } };
}

/** Returns five hex tones from outline to highlight. Shadows shift towards blue and lights towards yellow. */
function createRamp(midHex: string): string[] {
    const { h: hue, s: saturation, l: lightness } = colord(midHex).toHsl();
    // Pale colours have a high HSL saturation, which would make their shadows vivid without this limit.
    const maxShadowSaturation = (100 - lightness) * 1.7;
    const shadow = { h: shiftHue(hue, SHADOW_HUE_DEGREES), s: Math.min(saturation, maxShadowSaturation) };
    const light = { h: shiftHue(hue, LIGHT_HUE_DEGREES), s: saturation };
    return [
        colord({ ...shadow, l: lightness * 0.36 }),
        colord({ ...shadow, l: lightness * 0.76 }),
        colord(midHex),
        colord({ ...light, l: lightness + 11 }),
        colord({ ...light, l: lightness + 26 }),
    ].map((tone) => tone.toHex());
}

/** Rotates `hueDegrees` along the shorter arc towards `targetDegrees`, by at most `HUE_SHIFT_DEGREES`. */
function shiftHue(hueDegrees: number, targetDegrees: number): number {
    const signedArcDegrees = ((targetDegrees - hueDegrees + 540) % 360) - 180;
    return hueDegrees + clamp(signedArcDegrees, -HUE_SHIFT_DEGREES, HUE_SHIFT_DEGREES);
}
