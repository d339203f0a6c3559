import type { Mechanic } from '@/core/mod/mechanic/mechanicSchema';

import type { CompileContext } from '../compileContext';
import type { PackContent } from '../packContent';

export function compileMechanic(mechanic: Mechanic, context: CompileContext): PackContent {
    return {};
}
