import type { CompileContext } from '../compileContext';

/** Returns the components that the mod's mechanics add to the item element `itemId`. */
export function buildRuleItemComponents(itemId: string, context: CompileContext): Record<string, unknown> {
    return {};
}
