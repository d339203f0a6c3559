import type { Structure } from '@/core/mod/structure/structureSchema';

import { combinePackContents } from '../combinePackContents';
import type { CompileContext } from '../compileContext';
import type { PackContent } from '../packContent';
import { compileChests } from './compileChests';
import { compileGeneration } from './compileGeneration';
import { compileHiddenTraps } from './compileHiddenTraps';
import { compileKeyDoors } from './compileKeyDoors';
import { compilePlacer } from './compilePlacer';
import { compileResidents } from './compileResidents';
import { createStructureScope } from './structureScope';

export function compileStructure(structure: Structure, context: CompileContext): PackContent {
    const scope = createStructureScope(structure, context);
    return combinePackContents([
        compilePlacer(structure, scope, context),
        compileChests(structure, scope, context),
        compileResidents(structure, scope, context),
        compileKeyDoors(structure, scope, context),
        compileHiddenTraps(structure, scope, context),
        compileGeneration(structure, scope, context.namespace),
    ]);
}
