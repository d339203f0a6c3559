import { buildTemplatePlan } from '@/core/catalog/structures/structureTemplate';
import { STRUCTURE_TEMPLATES, type StructureTemplateId } from '@/core/catalog/structures/structureTemplates';
import type { ModElement } from '@/core/mod/elementSchema';
import type { EditContext } from '@/core/mod/modEdit';

import { createBoss } from './createBoss';
import { createEmptyStructure } from './createStructure';
import type { Structure } from './structureSchema';

/** Returns a ready structure, followed by the elements of its boss. */
export function createTemplateElements(
    templateId: StructureTemplateId,
    context: EditContext,
    { hasBoss = true } = {},
): [Structure, ...ModElement[]] {
    const template = STRUCTURE_TEMPLATES[templateId];
    const boss = hasBoss ? createBoss(context) : undefined;
    const structure = {
        ...createEmptyStructure(template.theme, context),
        ...buildTemplatePlan(template, context.generateId, boss?.mob),
        displayName: context.translate(`structure.template.${templateId}.name`),
    };
    return [structure, ...(boss?.elements ?? [])];
}
