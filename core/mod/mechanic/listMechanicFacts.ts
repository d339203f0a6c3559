import type { Translate } from '@/core/text/message';

import type { Mechanic } from './mechanicSchema';

export function listMechanicFacts(mechanic: Mechanic, translate: Translate): string[] {
    return [
        translate('category.mechanic'),
        translate(`mechanic.${mechanic.template}.fact`, { count: getMainNumber(mechanic) }),
    ];
}

function getMainNumber(mechanic: Mechanic): number {
    switch (mechanic.template) {
        case 'necromancer':
            return mechanic.phaseCount;
        case 'shards':
            return mechanic.shardCount;
        case 'nightWaves':
            return mechanic.waveCount;
        case 'hunt':
            return mechanic.killCount;
        case 'fireSword':
            return mechanic.burnSeconds;
        case 'cursedBlade':
            return mechanic.curseSeconds;
        case 'healingTotem':
            return mechanic.healingSeconds;
        case 'trader':
            return mechanic.trades.length;
        case 'starterKit':
            return mechanic.stacks.length;
        case 'rule':
            return mechanic.actions.length;
    }
}
