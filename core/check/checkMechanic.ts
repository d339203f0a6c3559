import { sanitizeText } from '@/core/compiler/sanitizeText';
import { createElementEdit, duplicateElement, findElement } from '@/core/mod/elementEdits';
import { createDefaultKit, createDefaultTrades, DEFAULT_ENEMY } from '@/core/mod/mechanic/createMechanic';
import { createTemplateGuard, isMechanic } from '@/core/mod/mechanic/isMechanic';
import { isObtainable } from '@/core/mod/mechanic/isObtainable';
import { MAX_PHASE_COUNT, type Mechanic, type MechanicOf } from '@/core/mod/mechanic/mechanicSchema';
import { findMobRole, type MobRole } from '@/core/mod/mechanic/roleMob';
import { findModMob } from '@/core/mod/mob/mobReference';
import type { Edit } from '@/core/mod/modEdit';
import type { Mod } from '@/core/mod/modSchema';
import { createElementReference, type Reference } from '@/core/mod/reference';

import { createError, createWarning } from './createProblem';
import type { ElementProblem } from './problem';

type FixableProblemName = 'noPhases' | 'sharedMob' | 'sharedShard' | 'noShardSource' | 'noTrades' | 'emptyKit';

export function checkMechanic(mechanic: Mechanic, mod: Mod): ElementProblem[] {
    switch (mechanic.template) {
        case 'necromancer':
            return [...checkMobRole(mechanic, mod), ...checkBoss(mechanic, mod)];
        case 'shards':
            return checkShardQuest(mechanic, mod);
        case 'hunt':
            return mechanic.target ? [] : [createError('noHuntTarget', 'target')];
        case 'trader':
            return [...checkMobRole(mechanic, mod), ...checkTrades(mechanic)];
        case 'starterKit':
            return checkKit(mechanic);
        case 'rule':
            return checkActions(mechanic);
        case 'nightWaves':
        case 'fireSword':
        case 'cursedBlade':
        case 'healingTotem':
            return [];
    }
}

/** A boss or a trader rewrites its mob's entity file, so the mob must be the mod's own and have no other role. */
function checkMobRole(mechanic: MobRole, mod: Mod): ElementProblem[] {
    if (mechanic.mob.source === 'vanilla') return [createError('vanillaMobRole', 'mob')];

    if (findMobRole(mechanic.mob.id, mod)?.id === mechanic.id || !findModMob(mechanic.mob, mod)) return [];

    const edit = createCopyEdit(mechanic.mob, (mob) => createFieldsEdit(mechanic, { mob }));
    return [createFixableError('sharedMob', 'mob', edit)];
}

function checkBoss(boss: MechanicOf<'necromancer'>, mod: Mod): ElementProblem[] {
    const problems: ElementProblem[] = [];
    if (boss.phaseCount === 0) {
        const edit = createFieldsEdit(boss, { phaseCount: MAX_PHASE_COUNT });
        problems.push(createFixableError('noPhases', 'phaseCount', edit));
    }
    const bosses = mod.elements.filter(createTemplateGuard('necromancer'));
    if (boss.minionsPerPhase > 0 && bosses.some(({ mob }) => mob.id === boss.minion.id)) {
        problems.push(createError('bossMinion', 'minion'));
    }
    if (findModMob(boss.mob, mod)?.attackStyle === 'explode') problems.push(createWarning('explodingBoss', 'mob'));
    return problems;
}

function checkShardQuest(quest: MechanicOf<'shards'>, mod: Mod): ElementProblem[] {
    const isShardDeleted = quest.shard.source === 'mod' && !findElement(mod, quest.shard.id);
    if (isShardDeleted) return [];

    const problems: ElementProblem[] = [];
    if (quest.sourceMob === null && !isObtainable(quest.shard, mod)) {
        const edit = createFieldsEdit(quest, { sourceMob: DEFAULT_ENEMY });
        problems.push(createFixableError('noShardSource', 'sourceMob', edit));
    }
    if (quest.reward.item.id === quest.shard.id) problems.push(createError('shardReward', 'reward'));
    return [...problems, ...checkSharedShard(quest, mod)];
}

function checkSharedShard(quest: MechanicOf<'shards'>, mod: Mod): ElementProblem[] {
    const quests = mod.elements.filter(createTemplateGuard('shards'));
    if (quests.find(({ shard }) => shard.id === quest.shard.id)?.id === quest.id) return [];
    if (quest.shard.source === 'vanilla') return [createError('sharedShard', 'shard')];

    const edit = createCopyEdit(quest.shard, (shard) => createFieldsEdit(quest, { shard }));
    return [createFixableError('sharedShard', 'shard', edit)];
}

function checkTrades(trader: MechanicOf<'trader'>): ElementProblem[] {
    if (trader.trades.length > 0) return [];
    return [createFixableError('noTrades', 'trades', createFieldsEdit(trader, { trades: createDefaultTrades() }))];
}

function checkKit(kit: MechanicOf<'starterKit'>): ElementProblem[] {
    if (kit.stacks.length > 0) return [];
    return [createFixableError('emptyKit', 'stacks', createFieldsEdit(kit, { stacks: createDefaultKit() }))];
}

function checkActions({ actions }: MechanicOf<'rule'>): ElementProblem[] {
    if (actions.length === 0) return [createError('noActions', 'actions')];
    return actions.flatMap((action, index) => {
        const isBlankMessage = action.type === 'message' && sanitizeText(action.text) === '';
        return isBlankMessage ? createWarning('blankMessage', `actions.${index}`) : [];
    });
}

function createFixableError(name: FixableProblemName, field: string, edit: Edit<Mod>): ElementProblem {
    return { ...createError(name, field), fix: { labelId: `problem.${name}.fix`, edit } };
}

function createFieldsEdit<Target extends Mechanic>(mechanic: Target, fields: Partial<Target>): Edit<Mod> {
    return createElementEdit(mechanic.id, isMechanic, (draft) => Object.assign(draft, fields));
}

/** Duplicates the element that `original` names, then applies the edit that `createEdit` returns for the copy. */
function createCopyEdit(original: Reference, createEdit: (copy: Reference) => Edit<Mod>): Edit<Mod> {
    return (mod, context) => {
        const copyId = context.generateId();
        duplicateElement(mod, original.id, copyId);
        createEdit(createElementReference(copyId))(mod, context);
    };
}
