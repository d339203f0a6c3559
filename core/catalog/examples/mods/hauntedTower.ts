import { buildTemplatePlan } from '@/core/catalog/structures/structureTemplate';
import { towerTemplate } from '@/core/catalog/structures/templates/tower';
import type { ModElement } from '@/core/mod/elementSchema';
import { createTexturedItem } from '@/core/mod/item/itemEdits';
import type { Mechanic } from '@/core/mod/mechanic/mechanicSchema';
import { createRoleMob } from '@/core/mod/mechanic/roleMob';
import { createTexturedMob } from '@/core/mod/mob/createTexturedMob';
import type { Mob } from '@/core/mod/mob/mobSchema';
import type { EditContext } from '@/core/mod/modEdit';
import { createElementReference, createVanillaReference, type Reference } from '@/core/mod/reference';
import { createEmptyStructure } from '@/core/mod/structure/createStructure';
import type { Structure } from '@/core/mod/structure/structureSchema';

import { createElementStack, createMechanicBase } from '../exampleElements';

export function createHauntedTowerElements(context: EditContext): ModElement[] {
    const king: Mob = { ...createRoleMob('necromancer', context), healthHearts: 60 };
    const ghost: Mob = {
        ...createTexturedMob('ghost', context),
        displayName: context.translate('example.hauntedTower.ghost'),
        healthHearts: 5,
        attackDamage: 2,
        scale: 1,
    };
    const tower = createTower(createElementReference(king.id), createElementReference(ghost.id), context);
    const sword = {
        ...createTexturedItem('sword', 'cursedBlade', context),
        displayName: context.translate('mechanic.cursedBlade.defaultItemName'),
    };
    const shield = createTexturedItem('shield', 'skullShield', context);
    const medal = { ...createTexturedItem('token', 'medal', context), hasGlint: true };
    const bossFight: Mechanic = {
        ...createMechanicBase('mechanic.necromancer.name', context),
        template: 'necromancer',
        mob: createElementReference(king.id),
        phaseCount: 3,
        minion: createElementReference(ghost.id),
        minionsPerPhase: 2,
        reward: createElementStack(medal, 1),
    };
    const curse: Mechanic = {
        ...createMechanicBase('mechanic.cursedBlade.name', context),
        template: 'cursedBlade',
        item: createElementReference(sword.id),
        victimEffectId: 'wither',
        wielderEffectId: 'hunger',
        curseSeconds: 5,
        healingLevel: 1,
    };
    return [king, tower, ghost, sword, shield, medal, bossFight, curse];
}

/** Creates the tower template with `ghost` instead of its zombies. */
function createTower(boss: Reference, ghost: Reference, context: EditContext): Structure {
    const plan = buildTemplatePlan(towerTemplate, context.generateId, boss);
    const zombie = createVanillaReference('zombie');
    for (const resident of plan.floors.flatMap(({ residents }) => residents)) {
        if (resident.mob.id === zombie.id) resident.mob = ghost;
    }
    return {
        ...createEmptyStructure(plan.theme, context),
        ...plan,
        displayName: context.translate('structure.template.tower.name'),
    };
}
