import { isEqual, merge, uniq } from 'es-toolkit';

import { mergeFragments } from './mergeFragments';
import type { PackContent, PackFiles } from './packContent';

export function combinePackContents(contents: PackContent[]): PackContent {
    function listValues<Field extends keyof PackContent>(field: Field): NonNullable<PackContent[Field]>[] {
        return contents.map((content) => content[field]).filter((value) => value !== undefined);
    }

    const scriptFragments = listValues('scriptData');
    return {
        behaviorFiles: mergeFiles(listValues('behaviorFiles')),
        resourceFiles: mergeFiles(listValues('resourceFiles')),
        resourceFileFragments: listValues('resourceFileFragments').reduce((merged, files) => merge(merged, files), {}),
        langEntries: listValues('langEntries').reduce((merged, entries) => Object.assign(merged, entries), {}),
        tickCommands: uniq(listValues('tickCommands').flat()),
        secondCommands: uniq(listValues('secondCommands').flat()),
        objectives: uniq(listValues('objectives').flat()),
        scriptData: scriptFragments.length > 0 ? mergeFragments(scriptFragments) : undefined,
        joinStacks: listValues('joinStacks').flat(),
        rewardItemIds: listValues('rewardItemIds').flat(),
        singleItemIds: listValues('singleItemIds').flat(),
        startHints: listValues('startHints').flat(),
    };
}

export function mergeFiles(fileSets: PackFiles[]): PackFiles {
    const mergedFiles: PackFiles = {};
    for (const files of fileSets) {
        for (const path of Object.keys(files)) {
            if (path in mergedFiles && !isEqual(mergedFiles[path], files[path])) {
                throw new Error(`each pack path must have one content, got two for ${path}`);
            }
            mergedFiles[path] = files[path];
        }
    }
    return mergedFiles;
}
