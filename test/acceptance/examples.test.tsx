import { screen } from 'expo-router/testing-library';

import { createMob } from '@/core/mod/mob/mobEdits';
import { createZombieSample } from '@/dev/samples/mobSamples';

import { pressButton, pressControl, renderApp, renderModEditor } from '../support/renderApp';
import { createTestSample } from '../support/testSample';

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

describe('Try in a new world', () => {
    it('needs the game', async () => {
        const { gameLauncher } = await renderModEditor(createZombieSample());
        gameLauncher.isGameInstalled.mockResolvedValue(false);

        await pressButton('Try in a new world');

        expect(screen.getByText('Install Minecraft first')).toBeOnTheScreen();
    });

    it('is blocked by an error', async () => {
        await renderModEditor(createTestSample((context) => [createMob('zombie', context)]));

        await pressButton('Try in a new world');

        expect(screen.getByText('1 thing to fix first')).toBeOnTheScreen();
    });

    it('starts from the closing step of Play', async () => {
        const { gameLauncher } = await renderModEditor(createZombieSample());
        await pressButton('Play in game');

        await pressButton('Try in a new world');

        expect(gameLauncher.openFile).toHaveBeenLastCalledWith(expect.stringMatching(/_1_0_2\.mcworld$/));
    });

    it('does not count as the first Play of the add-on', async () => {
        await renderModEditor(createZombieSample());
        await pressButton('Try in a new world');
        await pressButton('Done');

        await pressButton('Play in game');

        expect(screen.getByText('Now turn it on')).toBeOnTheScreen();
    });
});

it('retries a failed hand-over with the same file and no second ad', async () => {
    const { gameLauncher, adProvider } = await renderModEditor(createZombieSample());
    gameLauncher.openFile.mockRejectedValueOnce(new Error('no activity found'));
    await pressButton('Play in game');
    const [filePath] = gameLauncher.openFile.mock.lastCall;

    await pressButton('Try again');

    expect(gameLauncher.openFile.mock.calls).toEqual([[filePath], [filePath]]);
    expect(adProvider.loadRewardedVideo).toHaveBeenCalledTimes(1);
});
