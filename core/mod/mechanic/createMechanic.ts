import type { ModElement } from '@/core/mod/elementSchema';
import { createTexturedItem } from '@/core/mod/item/itemEdits';
import type { EditContext } from '@/core/mod/modEdit';
import { createElementReference, createVanillaReference, type Reference } from '@/core/mod/reference';

import { MAX_PHASE_COUNT, type Mechanic, type MechanicTemplate, type Trade } from './mechanicSchema';
import { createRoleMob } from './roleMob';
import { createAction, DEFAULT_RULE_SETTINGS } from './ruleEdits';
import { createVanillaStack, type Stack } from './stackSchema';

export const DEFAULT_ENEMY = createVanillaReference('zombie');

/** Creates a playable mechanic, followed by the textured mob or item that it needs. */
export function createMechanicElements(template: MechanicTemplate, context: EditContext): [Mechanic, ...ModElement[]] {
    const dependencies: ModElement[] = [];
    const mechanic = createMechanic(template, context, (element) => {
        dependencies.push(element);
        return createElementReference(element.id);
    });
    return [mechanic, ...dependencies];
}

/** Creates a trade that sells one `item`. */
export function createTrade(item: Reference): Trade {
    return { costs: [createVanillaStack('emerald', 3)], result: { item, count: 1 } };
}

export function createDefaultTrades(): Trade[] {
    return [
        createTrade(createVanillaReference('diamond')),
        { costs: [createVanillaStack('rotten_flesh', 8)], result: createVanillaStack('emerald', 1) },
    ];
}

export function createDefaultKit(): Stack[] {
    return [
        createVanillaStack('iron_sword', 1),
        createVanillaStack('iron_pickaxe', 1),
        createVanillaStack('bread', 16),
        createVanillaStack('torch', 32),
    ];
}

function createMechanic(
    template: MechanicTemplate,
    context: EditContext,
    addDependency: (element: ModElement) => Reference,
): Mechanic {
    const { generateId, translate } = context;
    const displayName = translate(`mechanic.${template}.name`);
    const base = { id: generateId(), kind: 'mechanic' as const, displayName, exportedName: null };
    switch (template) {
        case 'necromancer':
            return {
                ...base,
                template,
                mob: addDependency(createRoleMob(template, context)),
                phaseCount: MAX_PHASE_COUNT,
                // Unlike zombies and skeletons, husks do not burn in daylight.
                minion: createVanillaReference('husk'),
                minionsPerPhase: 3,
                reward: createVanillaStack('diamond', 5),
            };
        case 'shards': {
            const shard = addDependency(createTexturedItem('shard', 'dragonShard', context));
            const reward = createVanillaStack('diamond_sword', 1);
            return { ...base, template, shard, shardCount: 5, sourceMob: DEFAULT_ENEMY, dropChancePercent: 50, reward };
        }
        case 'nightWaves': {
            const horn = addDependency(createTexturedItem('token', 'horn', context));
            const reward = createVanillaStack('golden_apple', 3);
            return { ...base, template, mob: DEFAULT_ENEMY, waveCount: 3, mobsPerWave: 4, horn, reward };
        }
        case 'hunt': {
            const reward = createVanillaStack('diamond', 3);
            return { ...base, template, target: DEFAULT_ENEMY, killCount: 10, isRepeatable: true, reward };
        }
        case 'fireSword': {
            const item = addDependency(createTexturedItem('sword', 'flameBlade', context));
            return { ...base, template, item, burnSeconds: 5, chancePercent: 100 };
        }
        case 'cursedBlade': {
            const sword = createTexturedItem('sword', 'cursedBlade', context);
            return {
                ...base,
                template,
                item: addDependency({ ...sword, displayName: translate('mechanic.cursedBlade.defaultItemName') }),
                victimEffectId: 'wither',
                wielderEffectId: 'hunger',
                curseSeconds: 5,
                healingLevel: 1,
            };
        }
        case 'healingTotem': {
            const item = addDependency(createTexturedItem('token', 'totem', context));
            return {
                ...base,
                template,
                item,
                healingLevel: 2,
                healingSeconds: 8,
                radiusBlocks: 5,
                cooldownSeconds: 30,
            };
        }
        case 'trader': {
            const mob = addDependency(createRoleMob(template, context));
            return { ...base, template, mob, trades: createDefaultTrades() };
        }
        case 'starterKit': {
            const greeting = translate('mechanic.starterKit.defaultGreeting');
            return { ...base, template, stacks: createDefaultKit(), greeting };
        }
        case 'rule': {
            const subject = addDependency(createTexturedItem('staff', 'magicStaff', context));
            return {
                ...base,
                ...DEFAULT_RULE_SETTINGS,
                template,
                trigger: { event: 'itemUsed', subject },
                actions: [createAction('lightning', translate)],
                cooldownSeconds: 1,
            };
        }
    }
}
