import type { Translate } from '@/core/text/message';

import type { Item } from './itemSchema';

export function listItemFacts(item: Item, translate: Translate): string[] {
    return [
        translate(`itemType.${item.itemType}`),
        describeMainStat(item, translate),
        ...(item.recipe ? [translate('itemFact.hasRecipe')] : []),
    ];
}

function describeMainStat(item: Item, translate: Translate): string {
    switch (item.kind) {
        case 'weapon':
            return translate('itemFact.damage', { count: item.attackDamage });
        case 'tool':
        case 'shield':
            return translate('durability.value', { count: item.durability });
        case 'armor':
            return translate('armorPoints.value', { count: item.armorPoints });
        case 'questItem':
            return translate(`rarity.${item.rarity}`);
        case 'food':
            return translate('nutrition.value', { count: item.nutrition });
    }
}
