// The spies wrap the real components, so that a call is a render.

import { screen } from 'expo-router/testing-library';

import { CategoryTiles } from '@/components/common/CategoryTiles';
import { ModDetails } from '@/components/mods/ModDetails';
import { PageTitle } from '@/components/shell/PageTitle';
import { IconButton } from '@/components/ui/IconButton';
import { PictureCard } from '@/components/ui/PictureCard';

import { createNamedMobsSample } from '../support/createNamedMobsSample';
import { advanceTime, pressButton, pressControl, renderApp, renderModEditor, typeText } from '../support/renderApp';

function mockComponent(modulePath, componentName) {
    const actualModule = jest.requireActual(modulePath);
    return { ...actualModule, [componentName]: jest.fn(actualModule[componentName]) };
}

jest.mock('@/components/common/CategoryTiles', () =>
    mockComponent('@/components/common/CategoryTiles', 'CategoryTiles'),
);
jest.mock('@/components/mods/ModDetails', () => mockComponent('@/components/mods/ModDetails', 'ModDetails'));
jest.mock('@/components/shell/PageTitle', () => mockComponent('@/components/shell/PageTitle', 'PageTitle'));
jest.mock('@/components/ui/IconButton', () => mockComponent('@/components/ui/IconButton', 'IconButton'));
jest.mock('@/components/ui/PictureCard', () => mockComponent('@/components/ui/PictureCard', 'PictureCard'));

const sample = createNamedMobsSample('Pets', ['Rex']);

it('does not render the Mod Editor below an element that is edited', async () => {
    await renderModEditor(sample);
    await pressButton('Rex');
    ModDetails.mockClear();

    await typeText('Name', 'Fido');

    expect(ModDetails).not.toHaveBeenCalled();
});

it('shows the edit once the Mod Editor is uncovered', async () => {
    await renderModEditor(sample);
    await pressButton('Rex');
    await typeText('Name', 'Fido');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'More for Fido' })).toBeOnTheScreen();
});

it('does not render My Mods below a mod that is edited', async () => {
    await renderApp({ initialUrl: '/mods', samples: [sample] });
    await pressButton(/^Pets/);
    await pressButton('More for Rex');
    PageTitle.mockClear();

    await pressButton('Duplicate');

    expect(PageTitle).not.toHaveBeenCalled();
});

it('does not render the Create tab while an edit is saved', async () => {
    await renderApp({ samples: [sample] });
    await pressControl('tab', 'My Mods');
    await pressButton(/^Pets/);
    await pressButton('Rex');
    CategoryTiles.mockClear();

    await typeText('Name', 'Fido');
    await advanceTime(1000);

    expect(CategoryTiles).not.toHaveBeenCalled();
});

it('does not render the step buttons of other sliders after a step', async () => {
    await renderModEditor(sample);
    await pressButton('Rex');
    await pressControl('tab', 'Stats');
    IconButton.mockClear();

    await pressButton('Increase Health');

    const renderedLabels = IconButton.mock.calls.map(([{ label }]) => label);
    expect(renderedLabels.filter((label) => label.startsWith('Increase'))).toEqual(['Increase Health']);
});

it('does not render the cards of a picker when one is pressed', async () => {
    await renderApp({ initialUrl: '/new/mob' });
    PictureCard.mockClear();

    await pressButton('Zombie');

    expect(PictureCard).not.toHaveBeenCalled();
});
