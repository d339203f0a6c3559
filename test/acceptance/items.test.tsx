import { range } from 'es-toolkit';
import { screen } from 'expo-router/testing-library';

import { createItemSample, createTestItem } from '../support/itemFixtures';
import { readAddon } from '../support/readAddon';
import {
    pressButton,
    pressControl,
    readLaunchedFile,
    renderApp,
    renderElementEditor,
    typeNumber,
} from '../support/renderApp';
import { createTestSample } from '../support/testSample';

it('opens Paint from the picture', async () => {
    await renderElementEditor(createItemSample('token'));

    await pressButton('Picture');

    expect(screen.getByRole('heading', { name: 'Paint' })).toBeOnTheScreen();
});

it.each([
    ['Paint it in 3D', 196],
    ['This mod is full. A mod holds 200 things.', 197],
])('shows "%s" when an armour set is added to a mod of %i elements', async (expectedText, elementCount) => {
    const sample = createTestSample((context) => {
        const token = createTestItem('token', context);
        return range(elementCount).map((index) => ({
            ...token,
            id: context.generateId(),
            displayName: `Token ${index}`,
        }));
    });
    await renderApp({ initialUrl: `/new/armor?modId=${sample.mod.id}`, samples: [sample] });

    await pressButton('Full Ice Set');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('creates the four pieces of an armour set with one tap', async () => {
    await renderApp({ initialUrl: '/new/armor' });

    await pressButton('Full Ice Set');
    await pressButton('Done');

    expect(screen.getAllByRole('button', { name: /^Ice (Helmet|Plate|Leggings|Boots)$/ })).toHaveLength(4);
});

it('opens another piece of an armour set on the same tab', async () => {
    await renderApp({ initialUrl: '/new/armor' });
    await pressButton('Full Ice Set');
    await pressControl('tab', 'Stats');

    await pressControl('radio', 'Ice Plate');

    expect(screen.getByText('8 points')).toBeOnTheScreen();
});

it('offers no search among the few default textures of a pickaxe', async () => {
    await renderElementEditor(createItemSample('pickaxe'));

    await pressButton('Starter look');

    expect(screen.queryByLabelText('Search')).not.toBeOnTheScreen();
});

it('names a new mod after its armour set', async () => {
    await renderApp({ initialUrl: '/new/armor' });

    await pressButton('Full Ice Set');
    await pressButton('Done');

    expect(screen.getByText('Full Ice Set Mod')).toBeOnTheScreen();
});

it('exports an effect that was added to a food', async () => {
    const services = await renderElementEditor(createItemSample('food'));
    await pressControl('tab', 'Effects');
    await pressButton('Add an effect');
    await pressButton('Jump Boost');
    await typeNumber('Power', '3');

    await pressButton('Play in game');

    const file = readAddon(await readLaunchedFile(services)).behaviorPack.readJson('items/test_000000_food.json');
    expect(file['minecraft:item'].components['test_000000:food_effect']).toEqual({
        effects: [{ effectId: 'jump_boost', durationTicks: 600, amplifier: 2 }],
    });
});
