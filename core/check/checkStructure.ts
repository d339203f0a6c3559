import type { Structure } from '@/core/mod/structure/structureSchema';
import type { Mod } from '@/core/mod/modSchema';

import type { ElementProblem } from './problem';

export function checkStructure(structure: Structure, mod: Mod): ElementProblem[] {
    return [];
}
