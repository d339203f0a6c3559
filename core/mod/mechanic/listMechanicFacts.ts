import type { Translate } from '@/core/text/message';

import type { Mechanic } from './mechanicSchema';

export function listMechanicFacts(mechanic: Mechanic, translate: Translate): string[] {
    return [];
}
