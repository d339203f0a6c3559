import type { ModElement } from '@/core/mod/elementSchema';
import type { ProgressListener } from '@/core/progress/progressListener';

import { compileBlock } from './block/compileBlock';
import { combinePackContents } from './combinePackContents';
import { createCompileContext, type CompileContext, type CompilerInput } from './compileContext';
import { compileManifests } from './compileManifests';
import { compileJoinItems } from './functions/compileJoinItems';
import { compileScheduler } from './functions/compileScheduler';
import { compileItem } from './item/compileItem';
import { compileMechanic } from './mechanic/compileMechanic';
import { compileMobWithMechanics } from './mechanic/compileMobWithMechanics';
import { mergePackContents, type CompiledPacks } from './mergePackContents';
import type { PackContent } from './packContent';
import { compileScript } from './script/compileScript';
import { compileStructure } from './structure/compileStructure';

export async function compileMod(input: CompilerInput, onProgress?: ProgressListener): Promise<CompiledPacks> {
    const context = createCompileContext(input);
    const iconFiles = { 'pack_icon.png': input.iconPng };
    const elementContents: PackContent[] = [];
    for (const element of input.mod.elements) {
        await onProgress?.(elementContents.length / input.mod.elements.length);
        elementContents.push(compileElement(element, context));
    }
    await onProgress?.(1);

    const joinContent = input.mod.givesItemsOnJoin ? compileJoinItems(elementContents, context) : {};
    const content = combinePackContents([...elementContents, joinContent]);
    return mergePackContents([
        compileManifests(context, content.scriptData !== undefined),
        { behaviorFiles: iconFiles, resourceFiles: iconFiles },
        content,
        compileScheduler(content, context.namespace),
        compileScript(content, context.namespace),
    ]);
}

function compileElement(element: ModElement, context: CompileContext): PackContent {
    switch (element.kind) {
        case 'mob':
        case 'creature':
            return compileMobWithMechanics(element, context);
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
