import { keyBy } from 'es-toolkit/array/keyBy';

import { listFaces, type FaceName } from '@/core/model/faces';
import type { Model, Part } from '@/core/model/modelSchema';
import { findPart } from '@/core/model/partTree';
import { createBitmap, type Bitmap, type Rect } from '@/core/paint/bitmap';

import type { Body, PaintSource } from './body';
import { paintNewPart } from './paintNewPart';

type Region = { bitmap: Bitmap; rect: Rect };

const MIRRORED_FACE_NAMES: Partial<Record<FaceName, FaceName>> = { left: 'right', right: 'left' };

/**
 * Builds the skin of `model` from the paint of `source`, face by face. `paintSources` has one entry per part of
 * `model`. A part whose entry names no part of `source` gets its parent's colour.
 */
export function transferSkin(source: Body, model: Model, paintSources: PaintSource[]): Bitmap {
    const skin = createBitmap(model.textureWidth, model.textureHeight);
    const sourcePartsById = new Map(source.model.parts.map((part) => [part.id, part]));

    function copyPartPaint(sourcePart: Part, part: Part, isMirrored: boolean): void {
        const sourceFaces = keyBy(listFaces(sourcePart), ({ name }) => name);
        for (const { name, rect } of listFaces(part)) {
            const sourceFace = sourceFaces[isMirrored ? (MIRRORED_FACE_NAMES[name] ?? name) : name];
            stretchRegion({ bitmap: source.skin, rect: sourceFace.rect }, { bitmap: skin, rect }, isMirrored);
        }
    }

    const newParts: Part[] = [];
    model.parts.forEach((part, index) => {
        const sourcePart = sourcePartsById.get(paintSources[index].partId);
        if (sourcePart) copyPartPaint(sourcePart, part, paintSources[index].isMirrored);
        else newParts.push(part);
    });
    for (const part of newParts) paintNewPart(skin, part, findPart(model.parts, part.parentId));
    return skin;
}

/** Fills `target` from `source` by nearest-neighbour sampling. `isFlipped` reverses the columns. */
function stretchRegion(source: Region, target: Region, isFlipped: boolean): void {
    const { x, y, width, height } = target.rect;
    for (let row = 0; row < height; row++) {
        const sourceY = source.rect.y + Math.floor(((row + 0.5) * source.rect.height) / height);
        const sourceOffset = sourceY * source.bitmap.width + source.rect.x;
        const sourceRow = source.bitmap.pixels.subarray(sourceOffset, sourceOffset + source.rect.width);
        const targetRow = stretchRow(sourceRow, width);
        target.bitmap.pixels.set(
            isFlipped ? targetRow.slice().reverse() : targetRow,
            (y + row) * target.bitmap.width + x,
        );
    }
}

function stretchRow(row: Uint32Array, width: number): Uint32Array {
    if (row.length === width) return row;
    return new Uint32Array(width).map((_, column) => row[Math.floor(((column + 0.5) * row.length) / width)]);
}
