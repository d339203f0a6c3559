import { combinePackContents, mergeFiles } from './combinePackContents';
import type { PackContent, PackFiles } from './packContent';
import { sanitizeText } from './sanitizeText';

export type CompiledPacks = { behaviorFiles: PackFiles; resourceFiles: PackFiles };

/** Builds the files of the two packs from the files, fragments and language entries of `contents`. */
export function mergePackContents(contents: PackContent[]): CompiledPacks {
    const {
        behaviorFiles = {},
        resourceFiles = {},
        resourceFileFragments = {},
        langEntries = {},
    } = combinePackContents(contents);
    return {
        behaviorFiles,
        resourceFiles: mergeFiles([resourceFiles, resourceFileFragments, buildLanguageFiles(langEntries)]),
    };
}

/** `en_US` is the only language that a pack must have, so it holds the text whatever the app's language is. */
function buildLanguageFiles(langEntries: Record<string, string>): PackFiles {
    const lines = Object.entries(langEntries).map(([key, text]) => `${key}=${sanitizeText(text)}\n`);
    return { 'texts/languages.json': ['en_US'], 'texts/en_US.lang': lines.join('') };
}
