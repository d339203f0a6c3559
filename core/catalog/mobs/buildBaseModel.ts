import { layOutModel, type UnmappedPart } from '@/core/model/layOutModel';
import { mirrorGeometry } from '@/core/model/mirrorGeometry';
import type { Model } from '@/core/model/modelSchema';

import type { BasePart, ModelArt } from './mobBase';

export type PartInstance = { basePart: BasePart; side: 'right' | 'left' };

/** Lists one instance for each single part and two for each pair, in the order of the model's parts. */
export function listPartInstances({ parts }: ModelArt): PartInstance[] {
    return parts.flatMap((basePart): PartInstance[] => {
        const right = { basePart, side: 'right' } as const;
        return basePart.isPaired ? [right, { basePart, side: 'left' }] : [right];
    });
}

export function buildBaseModel(art: ModelArt): Model {
    return layOutModel(listPartInstances(art).map((instance) => buildPart(instance, art)));
}

function buildPart({ basePart, side }: PartInstance, art: ModelArt): UnmappedPart {
    const { type, size, origin, rotation = [0, 0, 0], pivotRatio = null } = basePart;
    const geometry = { size, origin, rotation, pivotRatio };
    return {
        id: getPartId({ basePart, side }),
        type,
        parentId: basePart.parent === undefined ? null : getPartId({ basePart: getPart(art, basePart.parent), side }),
        mirrorPartId: basePart.isPaired ? getPartId({ basePart, side: side === 'right' ? 'left' : 'right' }) : null,
        ...(side === 'right' ? geometry : mirrorGeometry(geometry)),
    };
}

function getPartId({ basePart, side }: PartInstance): string {
    return basePart.isPaired ? `${basePart.name}_${side}` : basePart.name;
}

function getPart(art: ModelArt, name: string): BasePart {
    const part = art.parts.find((candidate) => candidate.name === name);
    if (!part) throw new Error(`parent must be the name of a part, got "${name}"`);
    return part;
}
