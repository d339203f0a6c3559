import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestSample } from '../support/buildTestAddon';
import { createTestStructure } from '../support/createTestStructure';
import { readAddon } from '../support/readAddon';
import {
    flushUpdates,
    pressButton,
    pressControl,
    readLaunchedFile,
    renderApp,
    renderElementEditor,
    renderModEditor,
} from '../support/renderApp';

async function tapPlanCenter() {
    fireEvent(screen.getByLabelText(/^Plan of floor/), 'layout', {
        nativeEvent: { layout: { width: 360, height: 360 } },
    });
    act(() => fireGestureHandler(getByGestureTestId('plan-tap'), [{ x: 181, y: 181 }]));
    await flushUpdates();
}

async function addLootEntry(itemName) {
    await pressButton('Add a prize');
    await pressButton(itemName);
}

describe('11: a chest with 3 loot entries', () => {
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
        const { pools } = behaviorPack.readJson(behaviorPack.paths.find((path) => path.startsWith('loot_tables/')));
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

describe('the builder', () => {
    it('opens the floor of a problem from Check', async () => {
        await renderModEditor(createTestSample(() => [createTestStructure(['### #.# #D#', '### #.# ###'])]));
        await pressButton('Check');

        await pressButton('Show me');

        expect(screen.getByRole('radio', { name: 'Floor 2' })).toBeChecked();
    });

    it('adds a boss to a room', async () => {
        await renderElementEditor(createTestSample(() => [createTestStructure(['### #.# #D#'])]));
        await tapPlanCenter();

        await pressButton('Add a new boss');

        expect(screen.getByText('1 × Bone King')).toBeOnTheScreen();
    });

    it('restores a deleted floor on undo', async () => {
        await renderElementEditor(createTestSample(() => [createTestStructure(['#', '#'])]));
        await pressButton('More for Floor 1');
        await pressButton('Delete this floor');
        expect(screen.queryByRole('radio', { name: 'Floor 2' })).toBeNull();

        await pressButton('Undo');

        expect(screen.getByRole('radio', { name: 'Floor 2' })).toBeOnTheScreen();
    });
});
