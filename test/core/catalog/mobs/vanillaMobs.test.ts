import { VANILLA_MOBS } from '@/core/catalog/mobs/vanillaMobs';
import { ENUMS } from '@/test/support/validation/commands/grammar';
import { VANILLA_ENTITY_IDS, VANILLA_ITEM_IDS } from '@/test/support/validation/vanillaData';

it.each([
    ['summonId', ENUMS.get('ENTITYTYPE')],
    ['typeId', VANILLA_ENTITY_IDS],
    ['spawnEggId', VANILLA_ITEM_IDS],
])("gives every mob a %s that Mojang's metadata lists", (field, knownIds) => {
    const ids = VANILLA_MOBS.map((mob) => mob[field]);

    expect(ids.filter((id) => !knownIds.has(id))).toEqual([]);
});
