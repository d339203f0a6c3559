import { getFacePoint, listFaces, type Face, type FaceName } from '@/core/model/faces';
import type { Vector3 } from '@/core/model/modelSchema';
import { shadeTexel } from '@/core/model/shadeTexel';
import { createBitmap, type Bitmap } from '@/core/paint/bitmap';
import { parseHexColor, TRANSPARENT, type Color } from '@/core/paint/color';
import { sampleNoise } from '@/core/paint/noise';

import { buildBaseModel, listPartInstances, type PartInstance } from './buildBaseModel';
import { createDecalSampler, ERASE_CHARACTER, KEEP_CHARACTER } from './decal';
import type { Band, ModelArt } from './mobBase';

/** Paints the default texture of `art`, in the UV layout of `buildBaseModel(art)`. */
export function paintBaseSkin(art: ModelArt): Bitmap {
    const model = buildBaseModel(art);
    const skin = createBitmap(model.textureWidth, model.textureHeight);
    listPartInstances(art).forEach((instance, index) => {
        for (const face of listFaces(model.parts[index])) paintFace(skin, face, instance, art.legend);
    });
    return skin;
}

function paintFace(skin: Bitmap, face: Face, instance: PartInstance, legend: ModelArt['legend']): void {
    const { basePart } = instance;
    const sampleDecal = createDecalSampler(basePart, face.name);

    function getTexelColor(column: number, row: number): Color {
        const voxel = getVoxel(instance, getFacePoint(face, column + 0.5, row + 0.5));
        const character = sampleDecal(voxel);
        if (character === ERASE_CHARACTER) return TRANSPARENT;
        if (character === KEEP_CHARACTER) {
            const band = basePart.bands?.findLast((candidate) => isInBand(voxel, basePart.size, candidate));
            return shadeTexel(band?.color ?? basePart.color, face, column, row);
        }
        if (!(character in legend)) throw new Error(`legend has no "${character}", used by part ${basePart.name}`);
        const hexColor = legend[character];
        return /[a-z]/.test(character) ? shadeTexel(hexColor, face, column, row) : parseHexColor(hexColor);
    }

    for (let row = 0; row < face.rect.height; row++) {
        for (let column = 0; column < face.rect.width; column++) {
            skin.pixels[(face.rect.y + row) * skin.width + face.rect.x + column] = getTexelColor(column, row);
        }
    }
}

/** Returns the voxel behind a surface point. The left half of a pair reads the right half's voxels, reflected. */
function getVoxel({ basePart: { size }, side }: PartInstance, point: Vector3): Vector3 {
    const [x, y, z] = point.map((coordinate, axis) => Math.min(Math.floor(coordinate), size[axis] - 1));
    return [side === 'left' ? size[0] - 1 - x : x, y, z];
}

const BAND_DIRECTIONS: Record<FaceName, { axis: number; isFromMax: boolean }> = {
    right: { axis: 0, isFromMax: false },
    left: { axis: 0, isFromMax: true },
    bottom: { axis: 1, isFromMax: false },
    top: { axis: 1, isFromMax: true },
    front: { axis: 2, isFromMax: false },
    back: { axis: 2, isFromMax: true },
};

function isInBand(voxel: Vector3, size: Vector3, { from, offset = 0, thickness, isRagged }: Band): boolean {
    const { axis, isFromMax } = BAND_DIRECTIONS[from];
    const distance = isFromMax ? size[axis] - 1 - voxel[axis] : voxel[axis];
    const isExtended = isRagged && sampleNoise(voxel[(axis + 1) % 3], voxel[(axis + 2) % 3], thickness) < 0.45;
    return distance >= offset && distance < offset + thickness + (isExtended ? 1 : 0);
}
