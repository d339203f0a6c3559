import { getItemName } from '@/core/mod/item/getItemName';
import { getMobName } from '@/core/mod/mob/mobReference';
import type { Mod } from '@/core/mod/modSchema';
import type { Reference } from '@/core/mod/reference';
import type { MessageValues, Translate } from '@/core/text/message';

import { describeChance, describeCooldown, describeRule, getTriggerValues, type Sentence } from './describeRule';
import type { Mechanic } from './mechanicSchema';

/** Instant health restores 2 hearts at level 1 and 4 hearts at level 2. */
export const HEARTS_PER_HEALING_LEVEL = 2;

/** Says what `mechanic` will do in the game. */
export function describeMechanic(mechanic: Mechanic, mod: Mod, translate: Translate): Sentence[] {
    if (mechanic.template === 'rule') return describeRule(mechanic, mod, translate);

    const sentences: Sentence[] = [
        { id: `mechanic.${mechanic.template}.summary`, values: getMechanicValues(mechanic, mod, translate) },
    ];
    if ('chancePercent' in mechanic) sentences.push(...describeChance(mechanic.chancePercent));
    if ('cooldownSeconds' in mechanic) sentences.push(...describeCooldown(mechanic.cooldownSeconds));
    if ('reward' in mechanic) {
        const { item, count } = mechanic.reward;
        sentences.push({ id: 'mechanic.reward.summary', values: { item: getItemName(item, mod, translate), count } });
    }
    return sentences;
}

/** Returns the chat line that tells a player how to start `mechanic`. */
export function getStartHint(mechanic: Mechanic, mod: Mod, translate: Translate): string {
    const values = { name: mechanic.displayName, ...getMechanicValues(mechanic, mod, translate) };
    return mechanic.template === 'rule'
        ? translate(`trigger.${mechanic.trigger.event}.hint`, values)
        : translate(`mechanic.${mechanic.template}.hint`, values);
}

function getMechanicValues(mechanic: Mechanic, mod: Mod, translate: Translate): MessageValues {
    const getItemValues = (item: Reference | null) => ({
        hasItem: String(item !== null),
        item: item ? getItemName(item, mod, translate) : '',
    });
    const getMobValues = (mob: Reference | null) => ({
        hasMob: String(mob !== null),
        mob: mob ? getMobName(mob, mod, translate) : '',
    });

    switch (mechanic.template) {
        case 'necromancer':
            return {
                ...getMobValues(mechanic.mob),
                phaseCount: mechanic.phaseCount,
                minion: getMobName(mechanic.minion, mod, translate),
                minionCount: mechanic.minionsPerPhase,
            };
        case 'shards':
            return {
                ...getItemValues(mechanic.shard),
                ...getMobValues(mechanic.sourceMob),
                count: mechanic.shardCount,
                chance: mechanic.dropChancePercent / 100,
            };
        case 'nightWaves':
            return {
                ...getMobValues(mechanic.mob),
                ...getItemValues(mechanic.horn),
                waveCount: mechanic.waveCount,
                mobCount: mechanic.mobsPerWave,
            };
        case 'hunt':
            return { ...getMobValues(mechanic.target), count: mechanic.killCount };
        case 'fireSword':
            return { ...getItemValues(mechanic.item), seconds: mechanic.burnSeconds };
        case 'cursedBlade':
            return {
                ...getItemValues(mechanic.item),
                victimEffect: translate(`effect.${mechanic.victimEffectId}`),
                wielderEffect: translate(`effect.${mechanic.wielderEffectId}`),
                seconds: mechanic.curseSeconds,
                hearts: mechanic.healingLevel * HEARTS_PER_HEALING_LEVEL,
            };
        case 'healingTotem':
            return { ...getItemValues(mechanic.item), seconds: mechanic.healingSeconds, radius: mechanic.radiusBlocks };
        case 'trader':
            return { ...getMobValues(mechanic.mob), count: mechanic.trades.length };
        case 'starterKit':
            return { count: mechanic.stacks.length };
        case 'rule':
            return getTriggerValues(mechanic.trigger, mod, translate);
    }
}
