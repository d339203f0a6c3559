import { screen } from 'expo-router/testing-library';

import { createZombieSample } from '@/dev/samples/mobSamples';
import { loadMod } from '@/storage/loadMod';
import { getRevisionPath } from '@/storage/paths';

import { advanceTime, pressControl, renderApp, renderElementEditor, typeText } from '../support/renderApp';
import { createIconSample, mockFullDisk, truncateFile } from '../support/testStorage';

const RETRY_DELAY_MS = 3000;

const sample = createZombieSample();

describe('an edit on a full disk', () => {
    let services;
    let fullDisk;

    beforeEach(async () => {
        services = await renderElementEditor(sample);
        fullDisk = mockFullDisk(services);
        await typeText('Name', 'Rex');
        await advanceTime(10_000);
    });

    it('shows a notice', () => {
        expect(screen.getByText(/^Your phone is full/)).toBeOnTheScreen();
    });

    it('removes the notice once space returns', async () => {
        fullDisk.mockRestore();

        await advanceTime(RETRY_DELAY_MS);

        expect(screen.queryByText(/^Your phone is full/)).toBeNull();
    });

    it('is saved once space returns', async () => {
        fullDisk.mockRestore();

        await advanceTime(RETRY_DELAY_MS);

        expect((await loadMod(services.fileStore, sample.mod.id)).elements[0].displayName).toBe('Rex');
    });
});

it('shows an unreadable mod as a damaged row beside the other mods', async () => {
    const services = await renderApp({ samples: [sample, createIconSample('Intact')] });
    await truncateFile(services, getRevisionPath(sample.mod.id, 1));

    await pressControl('tab', 'My Mods');

    expect(screen.getByRole('button', { name: 'Damaged mod' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Intact' })).toBeOnTheScreen();
});
