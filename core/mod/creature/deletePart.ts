import type { Part } from '@/core/model/modelSchema';
import { findPart, getPart, listPairIds, listPairSubtreeIds } from '@/core/model/partTree';

import type { BodyDraft } from './body';

/** Deletes a part and its mirror part. Children that are kept attach to their grandparent, if there is one. */
export function deletePart(parts: Part[], partId: string, keepsChildren: boolean): BodyDraft {
    const target = getPart(parts, partId);
    const deletedIds = keepsChildren ? listPairIds(target) : listPairSubtreeIds(parts, partId);
    const remainingParts = parts
        .filter(({ id }) => !deletedIds.includes(id))
        .map((part) => {
            const parent = findPart(parts, part.parentId);
            return parent && deletedIds.includes(parent.id) ? { ...part, parentId: parent.parentId } : part;
        });
    return { parts: remainingParts, selectedPartId: target.parentId ?? remainingParts.at(0)?.id ?? null };
}
