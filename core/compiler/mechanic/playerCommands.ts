import type { Stack } from '@/core/mod/mechanic/stackSchema';

import type { CompileContext } from '../compileContext';
import type { MechanicContext } from './mechanicContext';
import { formatRawText } from '../functions/rawText';
import { SOUND_NAMES } from '../functions/soundNames';

export function buildGiveCommand({ item, count }: Stack, context: CompileContext): string {
    return `give @s ${context.resolveReference(item)} ${count}`;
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
