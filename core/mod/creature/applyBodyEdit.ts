import { omit } from 'es-toolkit/object/omit';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { layOutModel } from '@/core/model/layOutModel';
import {
    MAX_ORIGIN_DISTANCE_PX,
    MAX_PART_COUNT,
    type Part,
    type PartType,
    type Vector3,
} from '@/core/model/modelSchema';

import { addPart } from './addPart';
import { attachPart } from './attachPart';
import type { Body, BodyDraft, DraftPart } from './body';
import { copyPart } from './copyPart';
import { deletePart } from './deletePart';
import { togglePair } from './pairParts';
import { transferSkin } from './transferSkin';
import { movePart, resizePart, rotatePart } from './transformParts';

/** Every edit except `add` acts on the selected part and its mirror part. */
export type BodyEdit =
    | { type: 'add'; partType: PartType }
    | { type: 'resize'; size: Vector3 }
    | { type: 'move'; offset: Vector3 }
    | { type: 'rotate'; rotation: Vector3 }
    | { type: 'attach'; parentId: string | null }
    | { type: 'togglePair' }
    | { type: 'copy' }
    | { type: 'delete'; keepsChildren: boolean };

export type BuilderState = {
    body: Body;
    /** Null only while the body has no parts. */
    selectedPartId: string | null;
    /** The body before a run of resizes of one part. Each of them starts from it, so paint is resampled once. */
    resizeStart?: { partId: string; body: Body };
};

export type BodyEditResult = { state: BuilderState } | { exceededLimit: 'partCount' | 'distance' };

export function applyBodyEdit(state: BuilderState, edit: BodyEdit): BodyEditResult {
    const resizeStart = edit.type === 'resize' ? getResizeStart(state) : undefined;
    const body = resizeStart?.body ?? state.body;
    const { parts, selectedPartId } = editParts(body.model.parts, state.selectedPartId, edit);

    if (parts.length > MAX_PART_COUNT) return { exceededLimit: 'partCount' };
    if (parts.some(isTooDistant)) return { exceededLimit: 'distance' };
    return { state: { body: replaceParts(body, parts), selectedPartId, resizeStart } };
}

function getResizeStart({ body, selectedPartId, resizeStart }: BuilderState): BuilderState['resizeStart'] {
    if (selectedPartId === null) return undefined;
    return resizeStart?.partId === selectedPartId ? resizeStart : { partId: selectedPartId, body };
}

function editParts(parts: Part[], selectedPartId: string | null, edit: BodyEdit): BodyDraft {
    if (edit.type === 'add') return addPart(parts, edit.partType, selectedPartId);
    if (selectedPartId === null) return { parts, selectedPartId };

    switch (edit.type) {
        case 'resize':
            return { parts: resizePart(parts, selectedPartId, edit.size), selectedPartId };
        case 'move':
            return { parts: movePart(parts, selectedPartId, edit.offset), selectedPartId };
        case 'rotate':
            return { parts: rotatePart(parts, selectedPartId, edit.rotation), selectedPartId };
        case 'attach':
            return { parts: attachPart(parts, selectedPartId, edit.parentId), selectedPartId };
        case 'togglePair':
            return { parts: togglePair(parts, selectedPartId), selectedPartId };
        case 'copy':
            return copyPart(parts, selectedPartId);
        case 'delete':
            return deletePart(parts, selectedPartId, edit.keepsChildren);
    }
}

function isTooDistant({ origin }: Part): boolean {
    return origin.some((coordinate) => Math.abs(coordinate) > MAX_ORIGIN_DISTANCE_PX);
}

/** Keeps the same `skin` object unless a part was added, deleted or resized. */
function replaceParts(body: Body, parts: DraftPart[]): Body {
    const previousParts = body.model.parts;
    const isLayoutValid =
        parts.length === previousParts.length &&
        parts.every(({ size }, index) => isEqual(size, previousParts[index].size));
    if (isLayoutValid) return { model: { ...body.model, parts }, skin: body.skin };

    const model = layOutModel(parts.map((part) => omit(part, ['paintSource'])));
    const paintSources = parts.map(({ id, paintSource }) => paintSource ?? { partId: id, isMirrored: false });
    return { model, skin: transferSkin(body, model, paintSources) };
}
