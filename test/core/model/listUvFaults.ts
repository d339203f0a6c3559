import { listFaces } from '@/core/model/faces';

/** Lists each face of `model` that leaves the texture or overlaps an earlier face. */
export function listUvFaults({ parts, textureWidth, textureHeight }) {
    const faces = parts.flatMap((part) =>
        listFaces(part).map(({ name, rect }) => ({ id: `${part.id}.${name}`, ...rect })),
    );
    const outsideFaults = faces
        .filter(({ x, y, width, height }) => x + width > textureWidth || y + height > textureHeight)
        .map(({ id }) => `${id} is outside the texture`);
    const overlapFaults = faces.flatMap((face, index) =>
        faces
            .slice(0, index)
            .filter((earlierFace) => isOverlapping(face, earlierFace))
            .map((earlierFace) => `${face.id} overlaps ${earlierFace.id}`),
    );
    return [...outsideFaults, ...overlapFaults];
}

function isOverlapping(first, second) {
    return (
        first.x < second.x + second.width &&
        second.x < first.x + first.width &&
        first.y < second.y + second.height &&
        second.y < first.y + first.height
    );
}
