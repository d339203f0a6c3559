import { isArmor } from '@/core/mod/item/isItem';
import { createArmorSet } from '@/core/mod/item/itemEdits';
import { listMatchingArmor } from '@/core/mod/item/listMatchingArmor';
import { createTestSample } from '@/test/support/testSample';

it('tells two sets with the same default textures apart', () => {
    const { mod } = createTestSample((context) => [
        ...createArmorSet('ice', context),
        ...createArmorSet('ice', context),
    ]);
    const secondSet = mod.elements.filter(isArmor).slice(4);

    expect(listMatchingArmor(secondSet[0], mod)).toEqual(secondSet);
});
