import { findVanillaMob } from '@/core/catalog/mobs/vanillaMobs';
import type { Reference } from '@/core/mod/reference';

import type { CompileContext } from '../compileContext';

/** Returns the identifier for a selector or the script. `summon` takes the result of `resolveReference` instead. */
export function resolveMobTypeId(mob: Reference, context: CompileContext): string {
    return findVanillaMob(mob.id)?.typeId ?? context.resolveReference(mob);
}
