import { screen } from 'expo-router/testing-library';

import { createTestStructure } from '../../support/createTestStructure';
import { getPlan, performPlanActions, tapPlanCenter } from '../../support/planCanvas';
import { pressButton, pressControl, renderElementEditor, renderModEditor } from '../../support/renderApp';
import { createTestSample } from '../../support/testSample';

function renderStructure(floorGrids) {
    return renderElementEditor(createTestSample(() => [createTestStructure(floorGrids)]));
}

it('opens the floor of a problem from Check', async () => {
    await renderModEditor(createTestSample(() => [createTestStructure(['### #.# #D#', '### #.# ###'])]));
    await pressButton('Check');

    await pressButton('Show me');

    expect(screen.getByRole('radio', { name: 'Floor 2' })).toBeChecked();
});

it('adds a boss to a room', async () => {
    await renderStructure(['### #.# #D#']);
    await tapPlanCenter();

    await pressButton('Add a new boss');

    expect(screen.getByText('1 × Bone King')).toBeOnTheScreen();
});

it('restores a deleted floor on undo', async () => {
    await renderStructure(['#', '#']);
    await pressButton('More for Floor 1');
    await pressButton('Delete this floor');
    expect(screen.queryByRole('radio', { name: 'Floor 2' })).toBeNull();

    await pressButton('Undo');

    expect(screen.getByRole('radio', { name: 'Floor 2' })).toBeOnTheScreen();
});

it('selects the floor that an undo changes', async () => {
    await renderStructure(['#', '#']);
    await pressControl('radio', 'Window');
    await tapPlanCenter();
    await pressControl('radio', 'Floor 2');

    await pressButton('Undo');

    expect(screen.getByRole('radio', { name: 'Floor 1' })).toBeChecked();
});

it('keeps the tool while the 3D view is shown', async () => {
    await renderStructure(['#']);
    await pressControl('radio', 'Ladder');

    await pressControl('radio', '3D');
    await pressControl('radio', 'Plan');

    expect(screen.getByRole('radio', { name: 'Ladder' })).toBeChecked();
});

describe('with a screen reader', () => {
    it('names the tile under the cursor', async () => {
        await renderStructure(['#D# #.# ###']);

        await performPlanActions('east');

        expect(getPlan()).toHaveAccessibilityValue({ text: /: Door$/ });
    });

    it('draws a room between two activated corners', async () => {
        await renderStructure(['#']);
        await pressControl('radio', 'Room');

        await performPlanActions('activate', 'east', 'east', 'south', 'south', 'activate', 'north', 'west');

        expect(getPlan()).toHaveAccessibilityValue({ text: /: Room 1$/ });
    });
});
