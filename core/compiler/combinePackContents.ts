import { isEqual } from 'es-toolkit/predicate/isEqual';

import { mergeFragments, mergeValues } from './mergeFragments';
import type { PackContent, PackFiles } from './packContent';

/** Deep-merges `contents`, except that it never merges two files. */
export function combinePackContents(contents: PackContent[]): PackContent {
    return mergeFragments(contents, (values, field) =>
        field === 'behaviorFiles' || field === 'resourceFiles'
            ? mergeFiles(values as PackFiles[])
            : mergeValues(values),
    );
}

export function mergeFiles(fileSets: PackFiles[]): PackFiles {
    return mergeFragments(fileSets, selectSharedContent) as PackFiles;
}

function selectSharedContent([firstContent, ...otherContents]: unknown[], path: string): unknown {
    if (otherContents.every((content) => isEqual(content, firstContent))) return firstContent;
    throw new Error(`each pack path must have one content, got two for ${path}`);
}
