import { merge } from 'es-toolkit';

import type { PackContent, PackFiles } from './packContent';
import { sanitizeText } from './sanitizeText';

export type CompiledPacks = { behaviorFiles: PackFiles; resourceFiles: PackFiles };

export function mergePackContents(contents: PackContent[]): CompiledPacks {
    const sharedResourceFiles: PackFiles = {};
    for (const { resourceFileFragments = {} } of contents) merge(sharedResourceFiles, resourceFileFragments);

    return {
        behaviorFiles: mergeFiles(contents.map(({ behaviorFiles = {} }) => behaviorFiles)),
        resourceFiles: mergeFiles([
            ...contents.map(({ resourceFiles = {} }) => resourceFiles),
            sharedResourceFiles,
            buildLanguageFiles(contents),
        ]),
    };
}

function mergeFiles(fileSets: PackFiles[]): PackFiles {
    const mergedFiles: PackFiles = {};
    for (const [path, content] of fileSets.flatMap((files) => Object.entries(files))) {
        if (path in mergedFiles) throw new Error(`each pack path must be written once, got ${path} twice`);
        mergedFiles[path] = content;
    }
    return mergedFiles;
}

/** `en_US` is the only language that a pack must have, so it holds the text whatever the app's language is. */
function buildLanguageFiles(contents: PackContent[]): PackFiles {
    const entries = contents.flatMap(({ langEntries = {} }) => Object.entries(langEntries));
    return {
        'texts/languages.json': ['en_US'],
        'texts/en_US.lang': entries.map(([key, text]) => `${key}=${sanitizeText(text)}\n`).join(''),
    };
}
