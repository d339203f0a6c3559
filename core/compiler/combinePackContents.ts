import { isEqual, merge, uniq } from 'es-toolkit';

import { mergeFragments } from './mergeFragments';
import type { PackContent, PackFiles } from './packContent';

export function combinePackContents(contents: PackContent[]): PackContent {
    const resourceFileFragments: Record<string, object> = {};
    for (const content of contents) merge(resourceFileFragments, content.resourceFileFragments ?? {});
    const scriptFragments = contents.flatMap(({ scriptData }) => scriptData ?? []);

    return {
        behaviorFiles: mergeFiles(contents.map(({ behaviorFiles = {} }) => behaviorFiles)),
        resourceFiles: mergeFiles(contents.map(({ resourceFiles = {} }) => resourceFiles)),
        resourceFileFragments,
        langEntries: Object.fromEntries(contents.flatMap(({ langEntries = {} }) => Object.entries(langEntries))),
        tickCommands: uniq(contents.flatMap(({ tickCommands = [] }) => tickCommands)),
        secondCommands: uniq(contents.flatMap(({ secondCommands = [] }) => secondCommands)),
        objectives: uniq(contents.flatMap(({ objectives = [] }) => objectives)),
        scriptData: scriptFragments.length > 0 ? mergeFragments(scriptFragments) : undefined,
        joinStacks: contents.flatMap(({ joinStacks = [] }) => joinStacks),
        rewardItemIds: contents.flatMap(({ rewardItemIds = [] }) => rewardItemIds),
        singleItemIds: contents.flatMap(({ singleItemIds = [] }) => singleItemIds),
        startHints: contents.flatMap(({ startHints = [] }) => startHints),
    };
}

export function mergeFiles(fileSets: PackFiles[]): PackFiles {
    const mergedFiles: PackFiles = {};
    for (const [path, content] of fileSets.flatMap((files) => Object.entries(files))) {
        if (path in mergedFiles && !isEqual(mergedFiles[path], content)) {
            throw new Error(`each pack path must have one content, got two for ${path}`);
        }
        mergedFiles[path] = content;
    }
    return mergedFiles;
}
