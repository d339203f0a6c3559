import type { Structure } from '@/core/mod/structure/structureSchema';

import type { CompileContext } from '../compileContext';
import type { PackContent } from '../packContent';

export function compileStructure(structure: Structure, context: CompileContext): PackContent {
    return {};
}
