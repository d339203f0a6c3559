import type { Part, PartType } from '../modelSchema';

/** One part of a chain of parts of one type. `index` is 0 for the part that is attached to the body. */
type Segment = { part: Part; index: number };

/** The parts that animations move. A head, arm or leg that descends from another only follows it. */
export type Rig = {
    roots: Part[];
    heads: Part[];
    arms: Part[];
    legs: Part[];
    wingSegments: Segment[];
    tailSegments: Segment[];
};

export function buildRig(parts: Part[]): Rig {
    const partsById = new Map(parts.map((part) => [part.id, part]));

    function countAncestors({ parentId }: Part, type: PartType): number {
        const parent = parentId === null ? undefined : partsById.get(parentId);
        return parent ? countAncestors(parent, type) + (parent.type === type ? 1 : 0) : 0;
    }

    function listSegments(type: PartType): Segment[] {
        return parts.filter((part) => part.type === type).map((part) => ({ part, index: countAncestors(part, type) }));
    }

    function listFirstSegments(type: PartType): Part[] {
        return parts.filter((part) => part.type === type && countAncestors(part, type) === 0);
    }

    return {
        roots: parts.filter((part) => part.parentId === null),
        heads: listFirstSegments('head'),
        arms: listFirstSegments('arm'),
        legs: listFirstSegments('leg'),
        wingSegments: listSegments('wing'),
        tailSegments: listSegments('tail'),
    };
}
