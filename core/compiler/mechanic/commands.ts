import { range } from 'es-toolkit';

import type { ActionOf } from '@/core/mod/mechanic/ruleSchema';
import type { Stack } from '@/core/mod/mechanic/stackSchema';
import type { Reference } from '@/core/mod/reference';

import type { CompileContext } from '../compileContext';
import type { MechanicContext } from './mechanicContext';
import { formatRawText } from '../functions/rawText';

export const SOUND_NAMES: Record<ActionOf<'sound'>['soundId'], string> = {
    levelUp: 'random.levelup',
    chime: 'random.orb',
    magic: 'random.totem',
    horn: 'raid.horn',
    roar: 'mob.wither.spawn',
    thunder: 'ambient.weather.thunder',
    bell: 'block.bell.hit',
    burp: 'random.burp',
};

export function buildGiveCommand({ item, count }: Stack, context: CompileContext): string {
    return `give @s ${context.resolveReference(item)} ${count}`;
}

/** Summons at the execution position itself, because an offset could be inside a wall. */
export function buildSummonCommands(mob: Reference, count: number, context: CompileContext): string[] {
    return range(count).map(() => `summon ${context.resolveReference(mob)} ~ ~ ~`);
}

/** Gives `reward` to the executing player, with a fanfare and `title` above the mechanic's name. */
export function buildRewardCommands(reward: Stack, title: string, context: MechanicContext): string[] {
    return [
        buildGiveCommand(reward, context),
        ...buildTitleCommands('@s', title, context.displayName),
        `execute at @s run playsound ${SOUND_NAMES.levelUp} @s ~ ~ ~`,
    ];
}

/** The subtitle comes first, because the game shows it with the next title. */
export function buildTitleCommands(selector: string, title: string, subtitle: string): string[] {
    return [
        `titleraw ${selector} subtitle ${formatRawText(subtitle)}`,
        `titleraw ${selector} title ${formatRawText(title)}`,
    ];
}
