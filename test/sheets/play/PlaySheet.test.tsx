import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { delay } from 'es-toolkit';
import { fireEvent, screen } from 'expo-router/testing-library';

import { createMob } from '@/core/mod/mob/mobEdits';
import { createZombieSample } from '@/dev/samples/mobSamples';
import { createFakeAdProvider } from '@/dev/services/fakeAdProvider';
import { StorageFullError } from '@/services/FileStore';

import { readAddon } from '../../support/readAddon';
import {
    advanceTime,
    flushUpdates,
    pressButton,
    readLaunchedFile,
    renderElementEditor,
    renderModEditor,
    typeText,
} from '../../support/renderApp';
import { createTestSample } from '../../support/testSample';

/** Opens a playable mod. `showAd` records each ad that appears. */
async function openZombieMod(adMode) {
    const services = await renderModEditor(createZombieSample());
    const showAd = jest.fn().mockResolvedValue(undefined);
    services.adProvider.loadRewardedVideo.mockImplementation(createFakeAdProvider(adMode, showAd).loadRewardedVideo);
    return { ...services, showAd };
}

describe('the ad', () => {
    it('delays the hand-over until it closes', async () => {
        const { gameLauncher, showAd } = await openZombieMod('instant');
        showAd.mockImplementation(() => delay(30_000));

        await pressButton('Play in game');
        await advanceTime(29_000);
        expect(gameLauncher.openFile).not.toHaveBeenCalled();

        await advanceTime(1000);
        await flushUpdates();
        expect(gameLauncher.openFile).toHaveBeenCalledTimes(1);
    });

    it('has a load timeout of 5 seconds', async () => {
        const { gameLauncher } = await openZombieMod('slow');

        await pressButton('Play in game');
        await advanceTime(4900);
        expect(gameLauncher.openFile).not.toHaveBeenCalled();

        await advanceTime(100);
        await flushUpdates();
        expect(gameLauncher.openFile).toHaveBeenCalledTimes(1);
    });

    it('is not shown if it loads after the timeout', async () => {
        const { showAd } = await openZombieMod('slow');

        await pressButton('Play in game');
        await advanceTime(10_000);

        expect(showAd).not.toHaveBeenCalled();
    });

    it.each(['none', 'failing'])('does not block the hand-over in mode "%s"', async (adMode) => {
        const { gameLauncher } = await openZombieMod(adMode);

        await pressButton('Play in game');

        expect(gameLauncher.openFile).toHaveBeenCalledTimes(1);
    });
});

describe('Play', () => {
    it('starts one flow on a double tap', async () => {
        const { gameLauncher, showAd } = await openZombieMod('instant');
        const playButton = screen.getByRole('button', { name: 'Play in game' });

        fireEvent.press(playButton);
        fireEvent.press(playButton);
        await flushUpdates();

        expect(showAd).toHaveBeenCalledTimes(1);
        expect(gameLauncher.openFile).toHaveBeenCalledTimes(1);
    });

    it('ignores a tap during the hand-over', async () => {
        const { gameLauncher } = await openZombieMod('none');
        gameLauncher.openFile.mockImplementation(() => delay(1000));
        await pressButton('Play in game');

        await pressButton('Play in game');

        expect(gameLauncher.openFile).toHaveBeenCalledTimes(1);
    });

    it('builds and opens nothing after Cancel', async () => {
        const { gameLauncher } = await openZombieMod('slow');
        await pressButton('Play in game');

        await pressButton('Cancel');
        await advanceTime(10_000);

        expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
        expect(gameLauncher.openFile).not.toHaveBeenCalled();
    });

    it('increments the patch version after an earlier Share', async () => {
        const services = await openZombieMod('none');
        await pressButton('Share file');

        await pressButton('Play in game');

        const { behaviorPack } = readAddon(await readLaunchedFile(services));
        expect(behaviorPack.readJson('manifest.json').header.version).toEqual([1, 0, 2]);
    });

    it('continues to the game after "Fix and play"', async () => {
        const { gameLauncher } = await renderModEditor(createTestSample((context) => [createMob('zombie', context)]));
        await pressButton('Play in game');

        await pressButton('Fix and play');

        expect(gameLauncher.openFile).toHaveBeenCalledTimes(1);
    });
});

describe('the hand-over', () => {
    it('starts only after the native sheet is dismissed', async () => {
        const { gameLauncher } = await openZombieMod('none');
        fireEvent.press(screen.getByRole('button', { name: 'Play in game' }));
        screen.UNSAFE_getByType(TrueSheet).instance.dismiss.mockImplementation(() => delay(1000));

        await flushUpdates();
        expect(gameLauncher.openFile).not.toHaveBeenCalled();

        await advanceTime(1000);
        expect(gameLauncher.openFile).toHaveBeenCalledTimes(1);
    });

    it('is followed by a newly presented sheet with the closing step', async () => {
        const { gameLauncher } = await openZombieMod('none');
        gameLauncher.openFile.mockImplementation(() => delay(1000));
        await pressButton('Play in game');
        expect(screen.UNSAFE_queryByType(TrueSheet)).toBeNull();

        await advanceTime(1000);
        await flushUpdates();

        expect(screen.UNSAFE_getByType(TrueSheet).instance.present).toHaveBeenCalledTimes(1);
        expect(screen.getByText('Now turn it on')).toBeOnTheScreen();
    });

    it('is repeated by "Send again" with the same file and no second ad', async () => {
        const { gameLauncher, showAd } = await openZombieMod('instant');
        await pressButton('Play in game');
        const [filePath] = gameLauncher.openFile.mock.lastCall;

        await pressButton('Send again');

        expect(gameLauncher.openFile.mock.calls).toEqual([[filePath], [filePath]]);
        expect(showAd).toHaveBeenCalledTimes(1);
    });

    it('shows a message if it fails', async () => {
        const { gameLauncher } = await openZombieMod('none');
        gameLauncher.openFile.mockRejectedValue(new Error('no activity found'));

        await pressButton('Play in game');

        expect(screen.getByText('It couldn’t be sent')).toBeOnTheScreen();
    });

    it('is retried after a failure with the same file and no second ad', async () => {
        const { gameLauncher, adProvider } = await openZombieMod('instant');
        gameLauncher.openFile.mockRejectedValueOnce(new Error('no activity found'));
        await pressButton('Play in game');
        const [filePath] = gameLauncher.openFile.mock.lastCall;

        await pressButton('Try again');

        expect(gameLauncher.openFile.mock.calls).toEqual([[filePath], [filePath]]);
        expect(adProvider.loadRewardedVideo).toHaveBeenCalledTimes(1);
    });
});

describe('a full disk', () => {
    async function renameAndPlayOnFullDisk() {
        const services = await renderElementEditor(createZombieSample());
        const writeFile = jest.spyOn(services.fileStore, 'writeFile');
        writeFile.mockImplementation((path) => Promise.reject(new StorageFullError(path)));
        await typeText('Name', 'Rex');
        await pressButton('Play in game');
        return { services, freeDiskSpace: () => writeFile.mockRestore() };
    }

    it('shows a message instead of opening a file', async () => {
        const { services } = await renameAndPlayOnFullDisk();

        expect(screen.getByText('Your phone is full')).toBeOnTheScreen();
        expect(services.gameLauncher.openFile).not.toHaveBeenCalled();
    });

    it('keeps the draft for a retry', async () => {
        const { services, freeDiskSpace } = await renameAndPlayOnFullDisk();

        freeDiskSpace();
        await pressButton('Try again');

        const { resourcePack } = readAddon(await readLaunchedFile(services));
        expect(resourcePack.readText('texts/en_US.lang')).toContain(':rex.name=Rex');
    });
});

describe('Share file', () => {
    it('needs neither the game nor an ad', async () => {
        const { fileSharer, gameLauncher, showAd } = await openZombieMod('instant');
        gameLauncher.isGameInstalled.mockResolvedValue(false);

        await pressButton('Share file');

        expect(fileSharer.shareFile).toHaveBeenCalledWith(expect.stringMatching(/_1_0_1\.mcaddon$/));
        expect(showAd).not.toHaveBeenCalled();
    });
});
