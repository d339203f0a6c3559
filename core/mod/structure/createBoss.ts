import type { ModElement } from '@/core/mod/elementSchema';
import { createMechanicElements } from '@/core/mod/mechanic/createMechanic';
import type { EditContext } from '@/core/mod/modEdit';
import { createElementReference, type Reference } from '@/core/mod/reference';

export const BOSS_ELEMENT_COUNT = 2;

/** A boss is an ordinary mob together with the mechanic that gives it a boss bar, phases and minions. */
export function createBoss(context: EditContext): { mob: Reference; elements: ModElement[] } {
    const [mechanic, mob] = createMechanicElements('necromancer', context);
    return { mob: createElementReference(mob.id), elements: [mob, mechanic] };
}
