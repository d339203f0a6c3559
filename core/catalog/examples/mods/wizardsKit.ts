import type { ModElement } from '@/core/mod/elementSchema';
import { createTexturedItem } from '@/core/mod/item/itemEdits';
import type { Item } from '@/core/mod/item/itemSchema';
import type { Mechanic } from '@/core/mod/mechanic/mechanicSchema';
import { DEFAULT_RULE_SETTINGS } from '@/core/mod/mechanic/ruleEdits';
import type { Action } from '@/core/mod/mechanic/ruleSchema';
import { createTexturedMob } from '@/core/mod/mob/createTexturedMob';
import type { Mob } from '@/core/mod/mob/mobSchema';
import type { EditContext } from '@/core/mod/modEdit';
import { createElementReference } from '@/core/mod/reference';
import type { MessageId } from '@/core/text/message';

import { createEffectFood, createMechanicBase } from '../exampleElements';

export function createWizardsKitElements(context: EditContext): ModElement[] {
    function createSpell(nameId: MessageId, staff: Item, action: Action): Mechanic {
        return {
            ...createMechanicBase(nameId, context),
            ...DEFAULT_RULE_SETTINGS,
            template: 'rule',
            trigger: { event: 'itemUsed', subject: createElementReference(staff.id) },
            actions: [action, { type: 'sound', soundId: 'magic' }],
            cooldownSeconds: 1,
        };
    }

    const potion = createEffectFood('potion', { effectId: 'invisibility', durationSeconds: 60, level: 1 }, context);
    const cat: Mob = {
        ...createTexturedMob('cat', context, 'sunset'),
        displayName: context.translate('example.wizardsKit.cat'),
        tameItem: createElementReference(potion.id),
        healthHearts: 45,
        isFireImmune: true,
    };
    const lightningStaff = createTexturedItem('staff', 'magicStaff', context);
    const fireStaff = createTexturedItem('staff', 'fireStaff', context);
    const wand = createTexturedItem('staff', 'starWand', context);
    const totem = createTexturedItem('token', 'totem', context);
    const spells = [
        createSpell('example.wizardsKit.lightningSpell', lightningStaff, { type: 'lightning' }),
        createSpell('example.wizardsKit.fireballSpell', fireStaff, { type: 'projectile', projectileId: 'fireball' }),
        createSpell('example.wizardsKit.teleportSpell', wand, {
            type: 'teleport',
            target: 'player',
            direction: 'forward',
            distanceBlocks: 12,
        }),
    ];
    const healing: Mechanic = {
        ...createMechanicBase('mechanic.healingTotem.name', context),
        template: 'healingTotem',
        item: createElementReference(totem.id),
        healingLevel: 2,
        healingSeconds: 8,
        radiusBlocks: 5,
        cooldownSeconds: 15,
    };
    return [cat, wand, lightningStaff, fireStaff, totem, potion, ...spells, healing];
}
