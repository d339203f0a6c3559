import { useMemo } from 'react';

import { useOpenMod } from '@/context/OpenModContext';
import { createTemplateGuard } from '@/core/mod/mechanic/isMechanic';
import type { MechanicOf, MechanicTemplate } from '@/core/mod/mechanic/mechanicSchema';
import { useEditElement, type ElementMutations } from '@/hooks/mutations/useEditElement';

export type MechanicProps<Template extends MechanicTemplate = MechanicTemplate> = { mechanic: MechanicOf<Template> };

export function useEditMechanic<Template extends MechanicTemplate>(mechanic: {
    id: string;
    template: Template;
}): ElementMutations<MechanicOf<Template>> {
    const hasTemplate = useMemo(() => createTemplateGuard(mechanic.template), [mechanic.template]);
    return useEditElement(useOpenMod().id, mechanic.id, hasTemplate);
}
