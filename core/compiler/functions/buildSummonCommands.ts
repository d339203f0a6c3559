import { range } from 'es-toolkit/math/range';

import type { Reference } from '@/core/mod/reference';

import type { CompileContext } from '../compileContext';

/** Summons at the execution position itself, because an offset could be inside a wall. */
export function buildSummonCommands(mob: Reference, count: number, context: CompileContext): string[] {
    return range(count).map(() => `summon ${context.resolveReference(mob)} ~ ~ ~`);
}
