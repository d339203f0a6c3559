import { createTemplateElements } from '@/core/mod/structure/createTemplateElements';

import { exploreBuilding } from './exploreBuilding';
import { placeInWorld } from './placeInWorld';

describe.each([
    ['house', 'secret_house', 3],
    ['tower', 'haunted_tower', 4],
    ['dungeon', 'dark_dungeon', 5],
])('a player who enters the %s', (templateId, structureName, expectedChestCount) => {
    async function exploreTemplate() {
        const { world, player } = await placeInWorld(
            (context) => createTemplateElements(templateId, context),
            structureName,
        );
        world.runSeconds(3);
        return exploreBuilding(world, player);
    }

    it('can defeat the boss', async () => {
        expect((await exploreTemplate()).defeatedTypeIds).toContain('test_000000:bone_king');
    });

    it('can open every chest', async () => {
        expect((await exploreTemplate()).openedChestCount).toBe(expectedChestCount);
    });
});
