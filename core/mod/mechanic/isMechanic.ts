import type { ElementGuard } from '@/core/mod/elementEdits';
import type { ModElement } from '@/core/mod/elementSchema';

import type { Mechanic, MechanicOf, MechanicTemplate } from './mechanicSchema';

export function isMechanic(element: ModElement): element is Mechanic {
    return element.kind === 'mechanic';
}

export function createTemplateGuard<Template extends MechanicTemplate>(
    ...templates: Template[]
): ElementGuard<MechanicOf<Template>> {
    return (element): element is MechanicOf<Template> =>
        isMechanic(element) && templates.some((template) => template === element.template);
}
