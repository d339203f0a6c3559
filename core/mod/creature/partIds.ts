const COPY_SUFFIX_PATTERN = /_copy\d+$/;

/** Returns `prefix` with the lowest number that gives an id outside `usedIds`. */
export function createPartId(prefix: string, usedIds: string[]): string {
    let number = 1;
    while (usedIds.includes(`${prefix}${number}`)) number++;
    return `${prefix}${number}`;
}

/** Returns the id of the part that `partId` is a copy of, or `partId` itself if it is not a copy. */
export function getOriginalPartId(partId: string): string {
    return partId.replace(COPY_SUFFIX_PATTERN, '');
}

/** Creates one id, `<original id>_copy<number>`, for each of `partIds`. */
export function createCopyIds(partIds: string[], usedIds: string[]): string[] {
    const copyIds: string[] = [];
    for (const partId of partIds) {
        copyIds.push(createPartId(`${getOriginalPartId(partId)}_copy`, [...usedIds, ...copyIds]));
    }
    return copyIds;
}
