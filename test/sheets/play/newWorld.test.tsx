import { screen } from 'expo-router/testing-library';

import { createMob } from '@/core/mod/mob/mobEdits';
import { createZombieSample } from '@/dev/samples/mobSamples';

import { pressButton, renderModEditor } from '../../support/renderApp';
import { createTestSample } from '../../support/testSample';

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
