import type { ModElement } from '@/core/mod/elementSchema';

import { compileBlock } from './block/compileBlock';
import { createCompileContext, type CompileContext, type CompilerInput } from './compileContext';
import { compileManifests } from './compileManifests';
import { compileItem } from './item/compileItem';
import { compileMechanic } from './mechanic/compileMechanic';
import { mergePackContents, type CompiledPacks } from './mergePackContents';
import { compileMob } from './mob/compileMob';
import type { PackContent } from './packContent';
import { compileStructure } from './structure/compileStructure';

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
        case 'weapon':
        case 'tool':
        case 'shield':
        case 'armor':
        case 'questItem':
        case 'food':
            return compileItem(element, context);
        case 'block':
            return compileBlock(element, context);
        case 'mechanic':
            return compileMechanic(element, context);
        case 'structure':
            return compileStructure(element, context);
    }
}
