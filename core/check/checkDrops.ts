import type { Drop } from '@/core/mod/dropSchema';
import { findElement } from '@/core/mod/elementEdits';
import type { Mod } from '@/core/mod/modSchema';

import { createError } from './createProblem';
import type { ElementProblem } from './problem';

export function checkDrops({ id, drops }: { id: string; drops: Drop[] }): ElementProblem[] {
    return drops.flatMap(({ item, minCount, maxCount }, dropIndex): ElementProblem[] => {
        if (minCount <= maxCount) return [];
        return [
            {
                ...createError('invertedDrop', `drops.${dropIndex}`),
                values: { minCount, maxCount },
                item,
                fix: { labelId: 'problem.invertedDrop.fix', edit: (mod) => swapDropCounts(mod, id, dropIndex) },
            },
        ];
    });
}

function swapDropCounts(mod: Mod, elementId: string, dropIndex: number): void {
    const element = findElement(mod, elementId);
    const drop = element && 'drops' in element ? element.drops.at(dropIndex) : undefined;
    if (drop && drop.minCount > drop.maxCount) [drop.minCount, drop.maxCount] = [drop.maxCount, drop.minCount];
}
