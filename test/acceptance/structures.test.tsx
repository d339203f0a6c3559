import { tapPlanCenter } from '../support/planCanvas';
import { readAddon } from '../support/readAddon';
import { pressButton, pressControl, readLaunchedFile, renderApp } from '../support/renderApp';

async function addLootEntry(itemName) {
    await pressButton('Add a prize');
    await pressButton(itemName);
}

describe('a chest with 3 loot entries', () => {
    it('exports a loot table with 3 entries', async () => {
        const services = await renderApp();
        await pressButton('Build from Scratch');
        await pressButton('New mod');
        await pressButton('Wood');
        await pressControl('radio', 'Chest');
        await tapPlanCenter();
        await pressButton('Chest');
        await addLootEntry('Diamond');
        await addLootEntry('Emerald');
        await addLootEntry('Gold Ingot');
        await pressButton('Done');

        await pressButton('Play in game');

        const { behaviorPack } = readAddon(await readLaunchedFile(services));
        const { pools } = behaviorPack.readJson(behaviorPack.findPath(/^loot_tables\//));
        expect(pools).toMatchObject([
            {
                entries: [
                    { name: 'minecraft:diamond' },
                    { name: 'minecraft:emerald' },
                    { name: 'minecraft:gold_ingot' },
                ],
            },
        ]);
    });
});
