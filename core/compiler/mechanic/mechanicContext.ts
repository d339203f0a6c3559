import type { Mechanic } from '@/core/mod/mechanic/mechanicSchema';

import type { CompileContext } from '../compileContext';
import { createFunctionScope, type FunctionScope } from '../functions/functionScope';

/** A compile context, extended with the names and the function scope of one mechanic. */
export type MechanicContext = CompileContext & FunctionScope & { name: string; displayName: string };

export function createMechanicContext(mechanic: Mechanic, context: CompileContext): MechanicContext {
    const name = context.getName(mechanic.id);
    const displayName = context.getDisplayName(mechanic);
    return { ...context, ...createFunctionScope(context.namespace, name), name, displayName };
}
