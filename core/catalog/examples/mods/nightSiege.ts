import { createVanillaDrop } from '@/core/catalog/mobs/mobBase';
import type { ModElement } from '@/core/mod/elementSchema';
import { createTexturedItem } from '@/core/mod/item/itemEdits';
import type { Mechanic } from '@/core/mod/mechanic/mechanicSchema';
import { createVanillaStack } from '@/core/mod/mechanic/stackSchema';
import { createTexturedMob } from '@/core/mod/mob/createTexturedMob';
import type { Mob } from '@/core/mod/mob/mobSchema';
import type { EditContext } from '@/core/mod/modEdit';
import { createElementReference } from '@/core/mod/reference';

import { createElementStack, createMechanicBase } from '../exampleElements';

export function createNightSiegeElements(context: EditContext): ModElement[] {
    const { translate } = context;
    const zombie: Mob = {
        ...createTexturedMob('zombie', context, 'ice'),
        displayName: translate('example.nightSiege.zombie'),
        drops: [createVanillaDrop('snowball', 1, 4)],
    };
    const knight: Mob = {
        ...createTexturedMob('knight', context),
        displayName: translate('example.nightSiege.knight'),
    };
    const horn = createTexturedItem('token', 'horn', context);
    const axe = createTexturedItem('axe', 'battleAxe', context);
    const shield = createTexturedItem('shield', 'knightShield', context);
    const sword = { ...createTexturedItem('sword', 'frostSword', context), hasGlint: true };
    const waves: Mechanic = {
        ...createMechanicBase('mechanic.nightWaves.name', context),
        template: 'nightWaves',
        mob: createElementReference(zombie.id),
        waveCount: 3,
        mobsPerWave: 4,
        horn: createElementReference(horn.id),
        reward: createVanillaStack('golden_apple', 3),
    };
    const hunt: Mechanic = {
        ...createMechanicBase('mechanic.hunt.name', context),
        template: 'hunt',
        target: createElementReference(zombie.id),
        killCount: 8,
        isRepeatable: false,
        reward: createElementStack(sword, 1),
    };
    const starterKit: Mechanic = {
        ...createMechanicBase('mechanic.starterKit.name', context),
        template: 'starterKit',
        stacks: [
            createVanillaStack('gold_ingot', 16),
            createVanillaStack('cobblestone', 64),
            createVanillaStack('torch', 16),
            createVanillaStack('bread', 16),
        ],
        greeting: translate('example.nightSiege.greeting'),
    };
    return [zombie, knight, horn, axe, shield, sword, waves, hunt, starterKit];
}
