import type { ModBundle } from '@/core/backup/backupFormat';
import { createMechanicElements } from '@/core/mod/mechanic/createMechanic';
import { MECHANIC_TEMPLATES } from '@/core/mod/mechanic/mechanicSchema';

import { createSampleMod } from './sampleMod';

export function createAllMechanicsSample(): ModBundle {
    return createSampleMod('All Mechanics', (mod, context) => {
        mod.description = 'One mechanic of every template.';
        mod.elements = MECHANIC_TEMPLATES.flatMap((template) => createMechanicElements(template, context));
    });
}
