import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createZombieSample } from '@/dev/samples/mobSamples';

import { pressButton, renderApp, renderModEditor } from '../../support/renderApp';

it.each([
    ['Make your first mod', 'Pick a mob to start from'],
    ['Turn a mod on', /^Mods turn achievements off in that world/],
    ['Find your things', 'Open your inventory'],
    ['Update a mod', 'Old number? Swap them'],
    ['Share a mod', Platform.select({ android: /Quick Share/, ios: /AirDrop/ })],
    ['Keep your mods safe', 'Make a backup'],
    ['It doesn’t work', 'Nothing was imported'],
])('opens the guide "%s"', async (title, expectedText) => {
    await renderApp({ initialUrl: '/guides' });

    await pressButton(title);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('omits the steps of the other platform', async () => {
    await renderApp({ initialUrl: '/guide/share' });

    expect(screen.getAllByText(/Quick Share|AirDrop/)).toHaveLength(1);
});

it('shows Not Found for an unknown guide', async () => {
    await renderApp({ initialUrl: '/guide/unknown' });

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});

it('links the first Play to the activation guide, even after sharing', async () => {
    await renderModEditor(createZombieSample());
    await pressButton('Share file');

    await pressButton('Play in game');
    await pressButton('Show me how to turn it on');

    expect(screen).toHavePathname('/guide/activate');
});

it('links a later Play to the update guide', async () => {
    await renderModEditor(createZombieSample());
    await pressButton('Play in game');
    await pressButton('Done');

    await pressButton('Play in game');
    await pressButton('Show me how to update it');

    expect(screen).toHavePathname('/guide/update');
});
