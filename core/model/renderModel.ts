import { glMatrix, mat4, vec3 } from 'gl-matrix';

import { createBitmap, type Bitmap } from '@/core/paint/bitmap';
import { packColor, TRANSPARENT, unpackColor, type Color } from '@/core/paint/color';

import type { Part, Vector3 } from './modelSchema';
import { LIGHTING, THREE_QUARTER_VIEW, type ViewAngles } from './presentation';
import { calculateBounds, listPosedQuads, type Quad } from './quads';

const FILL_RATIO = 0.94;

type RenderTarget = { image: Bitmap; depths: Float32Array };

/** Renders the model on the CPU, framed to fill a transparent square. */
export function renderModel(parts: Part[], texture: Bitmap, sizePx: number, view = THREE_QUARTER_VIEW): Bitmap {
    return renderQuads(listPosedQuads(parts), texture, sizePx, view);
}

export function renderQuads(quads: Quad[], texture: Bitmap, sizePx: number, view: ViewAngles): Bitmap {
    const viewQuads = transformQuads(quads, createViewMatrix(view));
    const screenQuads = transformQuads(viewQuads, createScreenMatrix(viewQuads, sizePx));
    const target = { image: createBitmap(sizePx, sizePx), depths: new Float32Array(sizePx * sizePx).fill(-Infinity) };
    screenQuads.forEach((quad, index) => rasterizeQuad(target, quad, texture, calculateBrightness(viewQuads[index])));
    return target.image;
}

/** Maps left-handed model space to view space: x right, y up, z towards the camera. */
function createViewMatrix({ yawDegrees, pitchDegrees }: ViewAngles): mat4 {
    const matrix = mat4.fromXRotation(mat4.create(), glMatrix.toRadian(pitchDegrees));
    mat4.rotateY(matrix, matrix, glMatrix.toRadian(yawDegrees));
    return mat4.scale(matrix, matrix, [1, 1, -1]);
}

/** Maps view space to pixels with an orthographic projection that centres `viewQuads`. */
function createScreenMatrix(viewQuads: Quad[], sizePx: number): mat4 {
    const { min, max } = calculateBounds(viewQuads.flatMap((quad) => quad.corners));
    const scale = (sizePx * FILL_RATIO) / Math.max(max[0] - min[0], max[1] - min[1], 1);
    const matrix = mat4.fromTranslation(mat4.create(), [sizePx / 2, sizePx / 2, 0]);
    mat4.scale(matrix, matrix, [scale, -scale, 1]);
    return mat4.translate(matrix, matrix, [-(min[0] + max[0]) / 2, -(min[1] + max[1]) / 2, 0]);
}

/** `matrix` must be affine. Reading it once is several times faster than `vec3.transformMat4` on each corner. */
function transformQuads(quads: Quad[], matrix: mat4): Quad[] {
    const [xToX, xToY, xToZ, , yToX, yToY, yToZ, , zToX, zToY, zToZ, , offsetX, offsetY, offsetZ] = matrix;
    const transformPoint = (x: number, y: number, z: number): Vector3 => [
        x * xToX + y * yToX + z * zToX + offsetX,
        x * xToY + y * yToY + z * zToY + offsetY,
        x * xToZ + y * yToZ + z * zToZ + offsetZ,
    ];
    return quads.map(({ face, corners }) => ({
        face,
        corners: corners.map((corner) => transformPoint(corner[0], corner[1], corner[2])),
    }));
}

function getEdges({ corners: [topLeft, topRight, bottomLeft] }: Quad): [vec3, vec3] {
    return [vec3.subtract([0, 0, 0], topRight, topLeft), vec3.subtract([0, 0, 0], bottomLeft, topLeft)];
}

function calculateBrightness(viewQuad: Quad): number {
    const normal = vec3.cross(vec3.create(), ...getEdges(viewQuad));
    // Faces are double-sided, so the lit side is the one that faces the camera.
    vec3.normalize(normal, normal[2] < 0 ? vec3.negate(normal, normal) : normal);
    return LIGHTING.ambientIntensity + LIGHTING.keyIntensity * Math.max(0, vec3.dot(normal, LIGHTING.keyDirection));
}

/** Fills the parallelogram `corner + u × uEdge + v × vEdge`, solving for u and v at each pixel centre. */
function rasterizeQuad({ image, depths }: RenderTarget, quad: Quad, texture: Bitmap, brightness: number): void {
    const [[uEdgeX, uEdgeY, uEdgeZ], [vEdgeX, vEdgeY, vEdgeZ]] = getEdges(quad);
    const determinant = uEdgeX * vEdgeY - uEdgeY * vEdgeX;
    if (determinant === 0) return;

    const [cornerX, cornerY, cornerZ] = quad.corners[0];
    const { rect } = quad.face;
    const { min, max } = calculateBounds(quad.corners);
    const left = Math.floor(min[0]);
    const right = max[0];
    // Neighbouring pixels mostly show the same texel, so its lit colour is kept.
    let previousTexel = TRANSPARENT;
    let litColor = TRANSPARENT;
    for (let y = Math.floor(min[1]); y < max[1]; y++) {
        const offsetY = y + 0.5 - cornerY;
        for (let x = left; x < right; x++) {
            const offsetX = x + 0.5 - cornerX;
            const u = (offsetX * vEdgeY - offsetY * vEdgeX) / determinant;
            if (u < 0 || u >= 1) continue;
            const v = (offsetY * uEdgeX - offsetX * uEdgeY) / determinant;
            if (v < 0 || v >= 1) continue;

            const index = y * image.width + x;
            const depth = cornerZ + u * uEdgeZ + v * vEdgeZ;
            if (depth <= depths[index]) continue;

            const texelY = rect.y + Math.floor(v * rect.height);
            const texel = texture.pixels[texelY * texture.width + rect.x + Math.floor(u * rect.width)];
            if (texel !== previousTexel) litColor = applyBrightness(texel, brightness);
            previousTexel = texel;
            if (litColor === TRANSPARENT) continue;

            depths[index] = depth;
            image.pixels[index] = litColor;
        }
    }
}

function applyBrightness(color: Color, brightness: number): Color {
    const { red, green, blue, alpha } = unpackColor(color);
    if (alpha === 0) return TRANSPARENT;
    return packColor(
        Math.min(255, red * brightness),
        Math.min(255, green * brightness),
        Math.min(255, blue * brightness),
        alpha,
    );
}
