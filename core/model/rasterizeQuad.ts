import type { Bitmap } from '@/core/paint/bitmap';
import { getAlpha, packColor, TRANSPARENT, unpackColor, type Color } from '@/core/paint/color';

import { LIGHTING } from './presentation';
import type { ViewQuad } from './projectQuads';

/** The pixel (x, y) of `image` shows the point (`left` + x / `scale`, `top` + y / `scale`) of view space. */
export type RenderTarget = { image: Bitmap; depths: Float32Array; left: number; top: number; scale: number };

const [KEY_LIGHT_X, KEY_LIGHT_Y, KEY_LIGHT_Z] = LIGHTING.keyDirection;

/** Draws the pixels whose centre lies in `quad`, solving for u and v at each. */
export function rasterizeQuad(target: RenderTarget, quad: ViewQuad, texture: Bitmap): void {
    const { image, depths, left, top, scale } = target;
    const startX = Math.ceil((quad.left - left) * scale);
    const startY = Math.ceil((quad.top - top) * scale);
    const endX = Math.ceil((quad.right - left) * scale);
    const endY = Math.ceil((quad.bottom - top) * scale);
    const { cornerZ, uEdgeX, uEdgeY, uEdgeZ, vEdgeX, vEdgeY, vEdgeZ, textureRect } = quad;
    const determinant = uEdgeX * vEdgeY - uEdgeY * vEdgeX;
    if (startX === endX || startY === endY || determinant === 0) return;

    const uPerPixel = vEdgeY / determinant / scale;
    const vPerPixel = -uEdgeY / determinant / scale;
    const offsetX = left + startX / scale - quad.cornerX;
    const { pixels } = image;
    const { pixels: texels, width: textureWidth } = texture;
    const { width: columnCount, height: rowCount } = textureRect;
    const firstTexelIndex = textureRect.y * textureWidth + textureRect.x;
    const brightness = calculateBrightness(quad);
    // Neighbouring pixels mostly show the same texel, so its lit colour is kept.
    let previousTexel = TRANSPARENT;
    let litColor = TRANSPARENT;
    for (let y = startY; y < endY; y++) {
        const offsetY = top + y / scale - quad.cornerY;
        let u = (offsetX * vEdgeY - offsetY * vEdgeX) / determinant;
        let v = (offsetY * uEdgeX - offsetX * uEdgeY) / determinant;
        const endIndex = y * image.width + endX;
        for (let index = y * image.width + startX; index < endIndex; index++, u += uPerPixel, v += vPerPixel) {
            if (u < 0 || u >= 1 || v < 0 || v >= 1) continue;
            const depth = cornerZ + u * uEdgeZ + v * vEdgeZ;
            if (depth <= depths[index]) continue;

            // `| 0` truncates without the call of `Math.floor`, which an interpreter cannot inline.
            const texel = texels[firstTexelIndex + ((v * rowCount) | 0) * textureWidth + ((u * columnCount) | 0)];
            if (texel !== previousTexel) litColor = applyBrightness(texel, brightness);
            previousTexel = texel;
            if (litColor === TRANSPARENT) continue;

            depths[index] = depth;
            pixels[index] = litColor;
        }
    }
}

function calculateBrightness({ uEdgeX, uEdgeY, uEdgeZ, vEdgeX, vEdgeY, vEdgeZ }: ViewQuad): number {
    const normalX = uEdgeY * vEdgeZ - uEdgeZ * vEdgeY;
    const normalY = uEdgeZ * vEdgeX - uEdgeX * vEdgeZ;
    const normalZ = uEdgeX * vEdgeY - uEdgeY * vEdgeX;
    // Faces are double-sided, so the lit side is the one that faces the camera.
    const signedLength = Math.sign(normalZ) * Math.hypot(normalX, normalY, normalZ);
    // The light's y points up, and that of view space down.
    const cosine = (normalX * KEY_LIGHT_X - normalY * KEY_LIGHT_Y + normalZ * KEY_LIGHT_Z) / signedLength;
    return LIGHTING.ambientIntensity + LIGHTING.keyIntensity * Math.max(0, cosine);
}

function applyBrightness(color: Color, brightness: number): Color {
    if (getAlpha(color) === 0) return TRANSPARENT;
    const { red, green, blue, alpha } = unpackColor(color);
    return packColor(
        Math.min(255, red * brightness),
        Math.min(255, green * brightness),
        Math.min(255, blue * brightness),
        alpha,
    );
}
