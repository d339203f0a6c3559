import { range, uniq } from 'es-toolkit';

import { buildBaseModel } from '@/core/catalog/mobs/buildBaseModel';
import { paintBaseSkin } from '@/core/catalog/mobs/paintBaseSkin';
import type { Body } from '@/core/mod/creature/body';
import { listFaces } from '@/core/model/faces';
import { layOutModel } from '@/core/model/layOutModel';
import { getPart } from '@/core/model/partTree';
import { createBitmap } from '@/core/paint/bitmap';
import { formatHexColor, packColor } from '@/core/paint/color';

export function createBaseBody(art) {
    return { model: buildBaseModel(art), skin: paintBaseSkin(art) };
}

/** Paints each face in its own colour: red is the part's number, and green the face's number in `listFaces`. */
export function createTestBody(parts) {
    const model = layOutModel(parts);
    const skin = createBitmap(model.textureWidth, model.textureHeight);
    model.parts.forEach((part, partIndex) =>
        listFaces(part).forEach(({ rect }, faceIndex) =>
            listRows(skin, rect).forEach((row) => row.fill(packColor(partIndex + 1, faceIndex + 1, 0))),
        ),
    );
    return { model, skin };
}

export function getBodyPart(body: Body, partId) {
    return getPart(body.model.parts, partId);
}

/** Returns the texels of one face, row by row. */
export function readFace(body, partId, faceName) {
    const { rect } = listFaces(getBodyPart(body, partId)).find(({ name }) => name === faceName);
    return listRows(body.skin, rect).map((row) => [...row]);
}

/** Returns the distinct hex colours of each face, joined into one string per face. */
export function listFaceColors(body, partId) {
    return listFaces(getBodyPart(body, partId)).map(({ name }) =>
        uniq(readFace(body, partId, name).flat())
            .map(formatHexColor)
            .join(),
    );
}

function listRows(skin, { x, y, width, height }) {
    return range(y, y + height).map((row) => skin.pixels.subarray(row * skin.width + x, row * skin.width + x + width));
}
