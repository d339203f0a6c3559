import { screen } from 'expo-router/testing-library';

import { pressButton, pressControl, renderApp } from '../support/renderApp';

describe('an example', () => {
    it('leaves My Mods empty after a preview', async () => {
        await renderApp();
        await pressButton('Pet Picnic');
        expect(screen.getByText('Chef Waddles')).toBeOnTheScreen();

        await pressButton('Back');
        await pressControl('tab', 'My Mods');

        expect(screen.getByText('No mods yet')).toBeOnTheScreen();
    });

    it('is copied once when it is played and then remixed', async () => {
        await renderApp({ initialUrl: '/example/petPicnic' });
        await pressButton('Try in a new world');
        await pressButton('Done');

        await pressButton('Remix');

        expect(screen.getByText('Version 1.0.1')).toBeOnTheScreen();
    });

    it('gets a numbered name on the second remix', async () => {
        await renderApp();
        await pressButton('Pet Picnic');
        await pressButton('Remix');
        await pressButton('Back');

        await pressButton('Pet Picnic');
        await pressButton('Remix');

        expect(screen.getByText('Pet Picnic 2')).toBeOnTheScreen();
    });

    it('shows Not Found for an unknown id', async () => {
        await renderApp({ initialUrl: '/example/unknown' });

        expect(screen.getByText('Nothing here')).toBeOnTheScreen();
    });
});
