import { screen, within } from 'expo-router/testing-library';

import { createCreatureSample } from '@/dev/samples/creatureSamples';
import { createZombieSample } from '@/dev/samples/mobSamples';

import { readAddon } from '../support/readAddon';
import { readGeometry } from '../support/readGeometry';
import { advanceTime, pressButton, pressControl, readLaunchedFile, renderElementEditor } from '../support/renderApp';

async function openBuilder(sample = createZombieSample()) {
    const services = await renderElementEditor(sample);
    await pressButton('Change the body');
    return services;
}

async function applyLooks(...names) {
    await pressButton('Paint');
    for (const name of names) {
        await pressButton('Looks');
        await pressButton(name);
        await advanceTime(2000);
    }
    await pressButton('Done');
}

async function exportAddon(services) {
    await pressButton('Done');
    await pressButton('Play in game');
    return readLaunchedFile(services);
}

function readHeadWidth(addon) {
    return readGeometry(addon, 'zombie').bones.find(({ name }) => name === 'head').cubes[0].size[0];
}

it('turns a mob into a creature with the same stats on the first edit', async () => {
    await openBuilder();

    await pressButton('Copy');
    await pressButton('Done');
    await pressButton('Done');

    expect(screen.getByText('Creature · 10 hearts · Hostile')).toBeOnTheScreen();
});

it('exports a widened box', async () => {
    const services = await openBuilder();

    await pressButton('Increase Width');

    expect(readHeadWidth(await exportAddon(services))).toBe(9);
});

it('restores the body and the pixels together on undo', async () => {
    const sample = createZombieSample();
    const [originalPng] = sample.texturePngs.values();
    const services = await openBuilder(sample);
    await pressButton('Increase Width');

    await pressButton('Undo');

    const addon = await exportAddon(services);
    const { resourcePack } = readAddon(addon);
    expect(readHeadWidth(addon)).toBe(8);
    expect(resourcePack.readBytes(resourcePack.findPath(/zombie\.png$/))).toEqual(originalPng);
});

it('keeps its undo history over a visit to Paint, which is one step', async () => {
    await openBuilder();
    await pressButton('Copy');
    await applyLooks('Ice', 'Fire');

    await pressButton('Undo');
    await pressButton('Undo');

    expect(screen.getByText('6 / 64 boxes')).toBeOnTheScreen();
});

it('repeats an undone edit on redo', async () => {
    await openBuilder();
    await pressButton('Copy');
    await pressButton('Undo');

    await pressButton('Redo');

    expect(screen.getByRole('radio', { name: 'Head 2' })).toBeChecked();
});

it('offers no descendant as a parent', async () => {
    await openBuilder();
    await pressControl('radio', 'Body');

    await pressControl('tab', 'Attach');

    expect(within(screen.getByLabelText('It moves with')).getByRole('radio')).toHaveAccessibleName('Nothing');
});

it('shows the empty state after the body is deleted with its children', async () => {
    await openBuilder();
    await pressControl('radio', 'Body');

    await pressButton('Delete');
    await pressButton('Delete those boxes too');

    expect(screen.getByText('No boxes yet')).toBeOnTheScreen();
});

it('stops adding at 64 boxes', async () => {
    await openBuilder(createCreatureSample());

    expect(screen.getByText('Full! 64 / 64 boxes')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add box' })).toBeDisabled();
});
