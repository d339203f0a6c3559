import type { Mechanic } from '@/core/mod/mechanic/mechanicSchema';
import type { Mod } from '@/core/mod/modSchema';

import type { ElementProblem } from './problem';

export function checkMechanic(mechanic: Mechanic, mod: Mod): ElementProblem[] {
    return [];
}
