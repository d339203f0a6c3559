import { isEqual, minBy } from 'es-toolkit';
import { vec3 } from 'gl-matrix';

import { listFaces, type Face } from '@/core/model/faces';
import type { Model, Part } from '@/core/model/modelSchema';
import { createPickBoxes, type PickBox } from '@/core/model/pickTexel';
import { createBitmap, type Bitmap, type Point, type Rect } from '@/core/paint/bitmap';
import { packColor } from '@/core/paint/color';

/** An area that a tool never leaves: one face of a model, or the whole of a flat picture. */
export type Region = {
    rect: Rect;
    /** The area that shows `rect` flipped horizontally, or null if the model already shows `rect` on both sides. */
    mirrorRect: Rect | null;
};

type Size = Pick<Bitmap, 'width' | 'height'>;

const MAX_MIRROR_OFFSET_PX = 1.5;
const BLANK_SKIN_COLOR = packColor(255, 255, 255);

export function listRegions({ width, height }: Size, model: Model | null): Region[] {
    if (!model) {
        const rect = { x: 0, y: 0, width, height };
        return [{ rect, mirrorRect: rect }];
    }
    const boxes = createPickBoxes(model.parts);
    return boxes.flatMap((box) => {
        const mirrorPart = findMirrorPart(box, boxes);
        const sharesUv = mirrorPart !== box.part && isEqual(mirrorPart.uv, box.part.uv);
        const mirrorFaces = listMirroredFaces(mirrorPart);
        return box.faces.map(({ rect }, index) => ({ rect, mirrorRect: sharesUv ? null : mirrorFaces[index].rect }));
    });
}

/** Lists the faces in the order of `listFaces`, with right and left swapped. */
export function listMirroredFaces(part: Pick<Part, 'size' | 'uv'>): Face[] {
    const [right, left, ...otherFaces] = listFaces(part);
    return [left, right, ...otherFaces];
}

export function mirrorTexel({ x, y }: Point, rect: Rect, mirrorRect: Rect): Point {
    return { x: mirrorRect.x + mirrorRect.width - 1 - (x - rect.x), y: mirrorRect.y + y - rect.y };
}

/** A blank picture is transparent. A blank skin has white faces, because a transparent mob is invisible. */
export function createBlankBitmap({ width, height }: Size, model: Model | null): Bitmap {
    const bitmap = createBitmap(width, height);
    for (const { rect } of model?.parts.flatMap(listFaces) ?? []) {
        for (let y = rect.y; y < rect.y + rect.height; y++) {
            bitmap.pixels.fill(BLANK_SKIN_COLOR, y * width + rect.x, y * width + rect.x + rect.width);
        }
    }
    return bitmap;
}

/** Returns the declared pair, or else the equal box at the reflected position, or else the part itself. */
function findMirrorPart({ part, center }: PickBox, boxes: PickBox[]): Part {
    const equalBoxes = boxes.filter((box) => vec3.exactEquals(box.part.size, part.size));
    const pairedBox = equalBoxes.find((box) => box.part.id === part.mirrorPartId);
    if (pairedBox) return pairedBox.part;

    const getOffset = (box: PickBox) => vec3.distance(box.center, [-center[0], center[1], center[2]]);
    const nearestBox = minBy(equalBoxes, getOffset);
    const isCentered = 2 * Math.abs(center[0]) < 1;
    return !isCentered && nearestBox && getOffset(nearestBox) <= MAX_MIRROR_OFFSET_PX ? nearestBox.part : part;
}
