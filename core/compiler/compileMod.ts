import type { ModElement } from '@/core/mod/elementSchema';

import { createCompileContext, type CompileContext, type CompilerInput } from './compileContext';
import { compileManifests } from './compileManifests';
import { mergePackContents, type CompiledPacks } from './mergePackContents';
import { compileMob } from './mob/compileMob';
import type { PackContent } from './packContent';

export function compileMod(input: CompilerInput): CompiledPacks {
    const context = createCompileContext(input);
    const iconFiles = { 'pack_icon.png': input.iconPng };
    return mergePackContents([
        compileManifests(context),
        { behaviorFiles: iconFiles, resourceFiles: iconFiles },
        ...input.mod.elements.map((element) => compileElement(element, context)),
    ]);
}

function compileElement(element: ModElement, context: CompileContext): PackContent {
    switch (element.kind) {
        case 'mob':
        case 'creature':
            return compileMob(element, context);
    }
}
