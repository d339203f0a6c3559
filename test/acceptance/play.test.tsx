import { screen } from 'expo-router/testing-library';

import { createZombieSample } from '@/dev/samples/mobSamples';

import { readAddon } from '../support/readAddon';
import { pressButton, readLaunchedFile, renderModEditor } from '../support/renderApp';
import { validateAddon } from '../support/validateAddon';

describe('Play without the game', () => {
    it('shows the install message, and neither an ad nor a file', async () => {
        const services = await renderModEditor(createZombieSample());
        services.gameLauncher.isGameInstalled.mockResolvedValue(false);

        await pressButton('Play in game');

        expect(screen.getByText('Install Minecraft first')).toBeOnTheScreen();
        expect(services.adProvider.loadRewardedVideo).not.toHaveBeenCalled();
        expect(services.gameLauncher.openFile).not.toHaveBeenCalled();
    });
});

describe('Play in airplane mode', () => {
    it('hands a valid add-on to the game without an ad', async () => {
        const services = await renderModEditor(createZombieSample());
        services.networkMonitor.isOffline.mockResolvedValue(true);

        await pressButton('Play in game');

        expect(services.adProvider.loadRewardedVideo).not.toHaveBeenCalled();
        expect(services.gameLauncher.openFile).toHaveBeenCalledWith(expect.stringMatching(/\/[a-z0-9_]+\.mcaddon$/));
        expect(validateAddon(await readLaunchedFile(services))).toEqual([]);
    });
});

describe('the exported file', () => {
    async function exportManifests() {
        const services = await renderModEditor(createZombieSample());
        await pressButton('Play in game');
        const { behaviorPack, resourcePack } = readAddon(await readLaunchedFile(services));
        return { behavior: behaviorPack.readJson('manifest.json'), resource: resourcePack.readJson('manifest.json') };
    }

    it('has two manifests with distinct UUIDs', async () => {
        const { behavior, resource } = await exportManifests();

        const uuids = [behavior.header, resource.header, ...behavior.modules, ...resource.modules].map(
            ({ uuid }) => uuid,
        );
        expect(new Set(uuids).size).toBe(4);
    });

    it('makes the behaviour pack depend on the resource pack', async () => {
        const { behavior, resource } = await exportManifests();

        expect(behavior.dependencies).toEqual([{ uuid: resource.header.uuid, version: [1, 0, 1] }]);
    });
});
