import type { Translate } from '@/core/text/message';

import type { Structure } from './structureSchema';

export function listStructureFacts(structure: Structure, translate: Translate): string[] {
    return [];
}
