import { screen, within } from 'expo-router/testing-library';
import { Svg } from 'react-native-svg';

import { createTestStructure } from '../../support/createTestStructure';
import { getPlan, layOutPlan, performPlanActions, tapPlanCenter } from '../../support/planCanvas';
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

it('offers no second boss for a room', async () => {
    await renderStructure(['#### #..# #..# #D##']);
    await tapPlanCenter();

    await pressButton('Add a new boss');

    expect(screen.queryByRole('button', { name: 'Add a new boss' })).toBeNull();
});

it('ignores a second Remove tap right after the first', async () => {
    await renderStructure(['#### #zk# #..# #D##']);
    await tapPlanCenter();

    await pressButton('Remove Zombie');
    await pressButton('Remove Skeleton');

    expect(screen.getByRole('button', { name: 'Remove Skeleton' })).toBeOnTheScreen();
});

it('fixes a problem from the row under the plan', async () => {
    await renderStructure(['### #.# ###']);

    await pressButton('Add a door');

    expect(screen.queryByText('Hut has no way in')).toBeNull();
});

it('opens the feature of a problem from the row under the plan', async () => {
    const legend = { e: { type: 'chest', lootEntries: [] } };
    await renderElementEditor(createTestSample(() => [createTestStructure(['#### #.e# #D##'], { legend })]));

    await pressButton(/needs prizes/);

    expect(screen.getByRole('button', { name: 'Add a prize' })).toBeOnTheScreen();
});

it('opens a room that is tapped with the Room tool', async () => {
    await renderStructure(['### #.# #D#']);
    await pressControl('radio', 'Room');

    await tapPlanCenter();

    expect(screen.getByRole('heading', { name: 'Room 1' })).toBeOnTheScreen();
});

it('undoes a fix', async () => {
    await renderStructure(['### #.# ###']);
    await pressButton('Add a door');

    await pressButton('Undo');

    expect(screen.getByText('Hut has no way in')).toBeOnTheScreen();
});

it('selects the Room tool on a new floor', async () => {
    await renderStructure(['#']);

    await pressButton('Add a floor');

    expect(screen.getByRole('radio', { name: 'Room' })).toBeChecked();
});

it('explains why an eleventh floor is refused', async () => {
    await renderStructure(new Array(10).fill('#'));

    await pressButton('Add a floor');

    expect(screen.getByText('A building can have up to 10 floors.')).toBeOnTheScreen();
});

describe('on a floor with 20 chests', () => {
    beforeEach(async () => {
        await renderStructure(['######### #cccccc.# #cccc...# #c......# #cccc...# #ccccc..# #######D#']);
        await pressControl('radio', 'Chest');
    });

    it('explains why another chest is refused', async () => {
        await tapPlanCenter();

        expect(screen.getByText('A floor can have up to 20 chests.')).toBeOnTheScreen();
    });

    it('does not select the room under a refused chest', async () => {
        await tapPlanCenter();

        expect(screen.queryByText('Room 1')).toBeNull();
    });
});

it('lays out no SVG larger than the viewport of the plan', async () => {
    await renderStructure(['#']);

    await layOutPlan();

    expect(
        within(getPlan())
            .UNSAFE_getAllByType(Svg)
            .map(({ props }) => props.width),
    ).toEqual([256, 360]);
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
