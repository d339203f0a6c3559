import { screen } from 'expo-router/testing-library';

import { buildBackup } from '@/core/backup/buildBackup';
import { createPaintedMob } from '@/dev/samples/createPaintedMob';
import { createSampleMod } from '@/dev/samples/sampleMod';

import { readAddon } from '../support/readAddon';
import { pressButton, pressControl, readLaunchedFile, renderApp } from '../support/renderApp';
import { mockFullDisk } from '../support/testStorage';

const petSample = createSampleMod('Pets', (mod, context) => {
    mod.version = [1, 0, 2];
    mod.elements = [createPaintedMob('wolf', context), createPaintedMob('cat', context)];
});
const monsterSample = createSampleMod('Monsters', (mod, context) => {
    mod.elements = [createPaintedMob('zombie', context)];
});

function mockPickedFile({ fileDialog }, bytes) {
    fileDialog.pickFile.mockResolvedValue({ byteCount: bytes.length, readBytes: async () => bytes });
}

/** Makes a backup, which the file dialog then offers for a restore. */
async function backUpMods(services) {
    services.fileDialog.saveZipFile.mockImplementation(async (path) => {
        mockPickedFile(services, await services.fileStore.readFile(path));
        return 'saved';
    });
    await pressControl('tab', 'Profile');
    await pressButton('Back up now');
}

async function pickBackup() {
    await pressControl('tab', 'Profile');
    await pressButton('Restore');
    await pressButton('Choose backup file');
}

async function deleteMod(name) {
    await pressControl('tab', 'My Mods');
    await pressButton(`More for ${name}`);
    await pressButton('Delete');
    await pressButton('Delete mod');
}

async function playMod(name) {
    await pressControl('tab', 'My Mods');
    await pressButton(name);
    await pressButton('Play in game');
    await pressButton('Done');
    await pressButton('Back');
}

async function readLaunchedVersion(services) {
    return readAddon(await readLaunchedFile(services)).behaviorPack.readJson('manifest.json').header.version;
}

describe('backup, delete both mods, restore', () => {
    beforeEach(async () => {
        await backUpMods(await renderApp({ samples: [petSample, monsterSample] }));
        await deleteMod('Pets');
        await deleteMod('Monsters');
        await pickBackup();
        await pressButton('Restore 2 mods');
    });

    it('reports both mods as restored', () => {
        expect(screen.getByText('2 mods restored')).toBeOnTheScreen();
    });

    it.each([
        ['Pets', 'Cat'],
        ['Monsters', 'Zombie'],
    ])('brings back %s with its %s', async (modName, elementName) => {
        await pressButton('Go to My Mods');

        await pressButton(modName);

        expect(screen.getByRole('button', { name: elementName })).toBeOnTheScreen();
    });
});

describe('backup', () => {
    it.each([
        ['saved', 'Backed up just now'],
        ['cancelled', 'No backup yet'],
    ])('after a %s dialog shows "%s"', async (dialogResult, expectedText) => {
        const services = await renderApp({ initialUrl: '/profile', samples: [petSample] });
        services.fileDialog.saveZipFile.mockResolvedValue(dialogResult);

        await pressButton('Back up now');

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('says that the phone is full', async () => {
        mockFullDisk(await renderApp({ initialUrl: '/profile', samples: [petSample] }));

        await pressButton('Back up now');

        expect(screen.getByText('Your phone is full. Free some space and try again.')).toBeOnTheScreen();
    });
});

describe('restore', () => {
    it('plays a version above 1.0.5 after replacing it with a backup of 1.0.2', async () => {
        const services = await renderApp({ samples: [petSample] });
        await backUpMods(services);
        await playMod('Pets');
        await playMod('Pets');
        await playMod('Pets');
        // A mod of age 0 is restored as 1.1.0, which Play then raises.
        jest.setSystemTime(new Date(petSample.mod.createdAt));

        await pickBackup();
        await pressControl('switch', 'Replace my Pets');
        await pressButton('Restore 1 mod');
        await pressButton('Replace and restore');
        await pressButton('Go to My Mods');
        await playMod('Pets');

        expect(await readLaunchedVersion(services)).toEqual([1, 1, 1]);
    });

    it('skips an existing mod by default', async () => {
        mockPickedFile(
            await renderApp({ samples: [petSample] }),
            await buildBackup([petSample, monsterSample], new Date()),
        );

        await pickBackup();
        await pressButton('Restore 1 mod');

        expect(screen.getByText('1 mod skipped')).toBeOnTheScreen();
    });

    it('leaves counts of zero out of the result', async () => {
        mockPickedFile(await renderApp(), await buildBackup([petSample], new Date()));

        await pickBackup();
        await pressButton('Restore 1 mod');

        expect(screen.queryByText('0 mods skipped')).toBeNull();
    });

    it('succeeds on "Try again" after a full disk', async () => {
        const services = await renderApp();
        mockPickedFile(services, await buildBackup([petSample], new Date()));
        const fullDisk = mockFullDisk(services);
        await pickBackup();
        await pressButton('Restore 1 mod');
        fullDisk.mockRestore();

        await pressButton('Try again');

        expect(screen.getByText('1 mod restored')).toBeOnTheScreen();
    });

    it('refuses an oversized file without reading it', async () => {
        const { fileDialog } = await renderApp();
        const readBytes = jest.fn();
        fileDialog.pickFile.mockResolvedValue({ byteCount: 100_000_001, readBytes });

        await pickBackup();

        expect(screen.getByText('A backup can be up to 100 MB. Your mods haven’t changed.')).toBeOnTheScreen();
        expect(readBytes).not.toHaveBeenCalled();
    });
});
