import type { Part } from './modelSchema';

type PartLinks = Pick<Part, 'id' | 'parentId' | 'mirrorPartId'>;

export function findPart<Node extends PartLinks>(parts: Node[], partId: string | null): Node | undefined {
    return parts.find(({ id }) => id === partId);
}

export function getPart<Node extends PartLinks>(parts: Node[], partId: string): Node {
    const part = findPart(parts, partId);
    if (!part) throw new Error(`partId must name a part of the model, got ${partId}`);
    return part;
}

/** Lists the id of `part`, followed by that of its mirror part if it has one. */
export function listPairIds({ id, mirrorPartId }: PartLinks): string[] {
    return mirrorPartId === null ? [id] : [id, mirrorPartId];
}

/** Lists `partId` and the ids of its descendants, each parent before its children. */
export function listSubtreeIds(parts: PartLinks[], partId: string): string[] {
    const children = parts.filter(({ parentId }) => parentId === partId);
    return [partId, ...children.flatMap(({ id }) => listSubtreeIds(parts, id))];
}

/** Lists the subtree of `partId`, followed by that of its mirror part. */
export function listPairSubtreeIds(parts: PartLinks[], partId: string): string[] {
    return listPairIds(getPart(parts, partId)).flatMap((id) => listSubtreeIds(parts, id));
}
