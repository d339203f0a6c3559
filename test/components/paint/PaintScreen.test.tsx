import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { AppState } from 'react-native';

import { ServicesContext } from '@/context/ServicesContext';
import { encodePng } from '@/core/paint/png';
import { installSample } from '@/dev/samples/installSample';
import { createZombieSample } from '@/dev/samples/mobSamples';
import { loadMod } from '@/storage/loadMod';
import { getTexturePath } from '@/storage/paths';

import { createSolidBitmap } from '../../core/paint/testBitmaps';
import { createTestServices } from '../../support/createTestServices';
import { findPngPixels } from '../../support/findPngPixels';
import { DEFAULT_PAINT_COLOR } from '../../support/findSkinPixels';
import { layOutFlatCanvas, tapTexel, touchTexel } from '../../support/paintCanvas';
import {
    advanceTime,
    flushUpdates,
    pressButton,
    pressControl,
    renderApp,
    renderElementEditor,
} from '../../support/renderApp';

const SAMPLE = createZombieSample();

async function openPackIcon(onRender = jest.fn()) {
    const services = createTestServices();
    await installSample(services, SAMPLE);
    renderRouter('./app', {
        initialUrl: `/mod/${SAMPLE.mod.id}`,
        wrapper: ({ children }) => (
            <Profiler id="app" onRender={onRender}>
                <ServicesContext value={services}>{children}</ServicesContext>
            </Profiler>
        ),
    });
    await flushUpdates();
    await pressButton('Paint the mod’s picture');
    layOutFlatCanvas(64);
    return services;
}

async function readStoredIcon({ fileStore }) {
    const { id, icon } = await loadMod(fileStore, SAMPLE.mod.id);
    return fileStore.readFile(getTexturePath(id, icon.id));
}

async function importFile({ fileDialog }, bytes) {
    fileDialog.pickFile.mockResolvedValue({ byteCount: bytes.length, readBytes: async () => bytes });
    await pressButton('Import a picture');
}

async function moveAppToBackground() {
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    act(() => calls.forEach(([, listener]) => listener('background')));
    await flushUpdates();
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

it('stores a stroke within a second', async () => {
    const services = await openPackIcon();

    await tapTexel(5, 6);
    await advanceTime(1000);

    expect(findPngPixels(await readStoredIcon(services), DEFAULT_PAINT_COLOR)).toEqual([[5, 6]]);
});

it('renders nothing until a stroke ends', async () => {
    const onRender = jest.fn();
    await openPackIcon(onRender);
    await advanceTime(1000);
    onRender.mockClear();

    await touchTexel('Down', 5, 6);
    await touchTexel('Move', 20, 6);
    await touchTexel('Move', 20, 30);
    expect(onRender).not.toHaveBeenCalled();

    await touchTexel('Up', 20, 30);
    expect(onRender).toHaveBeenCalled();
});

it.each([
    ['the user goes back', () => pressButton('Back')],
    ['the app goes to the background', moveAppToBackground],
])('keeps an unfinished stroke when %s', async (_, leaveScreen) => {
    const services = await openPackIcon();
    await touchTexel('Down', 5, 6);

    await leaveScreen();
    await advanceTime(1000);

    expect(findPngPixels(await readStoredIcon(services), DEFAULT_PAINT_COLOR)).toEqual([[5, 6]]);
});

it('leaves no mark when the system takes over a touch at the edge of the screen', async () => {
    const services = await openPackIcon();
    await tapTexel(5, 6);

    await touchTexel('Down', 0, 9);
    await touchTexel('Cancelled', 0, 9);
    await pressButton('Back');

    expect(findPngPixels(await readStoredIcon(services), DEFAULT_PAINT_COLOR)).toEqual([[5, 6]]);
});

it('saves an untouched starter look on Done', async () => {
    await renderApp({ initialUrl: '/new/mob' });
    await pressButton('Zombie');
    await pressButton('Paint');

    await pressButton('Done');

    expect(screen.getByText('Ready for the game')).toBeOnTheScreen();
});

it('undoes a Look in one step after switching views', async () => {
    await renderElementEditor(SAMPLE);
    await pressButton('Paint');
    await pressButton('Looks');
    await pressButton('Ice');
    await pressControl('radio', 'Flat');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Redo' })).toBeEnabled();
});

it('keeps the recent colours after Paint closes', async () => {
    await openPackIcon();
    await tapTexel(5, 6);
    await pressButton('Back');

    await pressButton('Paint the mod’s picture');
    await pressButton('More colours');

    expect(within(screen.getByLabelText('Just used')).getByRole('radio', { name: 'Red' })).toBeOnTheScreen();
});

it('lets a screen reader lower the saturation of a mixed colour', async () => {
    const services = await openPackIcon();
    await pressButton('More colours');
    await pressButton('Mix your own');

    fireEvent(screen.getByLabelText('Pale and strong'), 'accessibilityAction', {
        nativeEvent: { actionName: 'decrement' },
    });
    await flushUpdates();
    await pressButton('Use this colour');
    await tapTexel(5, 6);
    await advanceTime(1000);

    expect(findPngPixels(await readStoredIcon(services), '#e84d4d')).toEqual([[5, 6]]);
});

it('returns to the whole picture in one tap after zooming', async () => {
    await openPackIcon();
    await pressButton('Zoom: 1×');
    await pressButton('Zoom: 2×');

    await pressButton('Reset view');

    expect(screen.getByRole('button', { name: 'Zoom: 1×' })).toBeOnTheScreen();
});

it('explains how to move a picture that the button has zoomed', async () => {
    await openPackIcon();

    await pressButton('Zoom: 1×');

    expect(screen.getByText('Move with two fingers')).toBeOnTheScreen();
});

it('does not let the last shown part be hidden', async () => {
    await renderElementEditor(SAMPLE);
    await pressButton('Paint');
    await pressButton('Show or hide parts');
    await pressButton(/^Show only Head/);

    await pressButton('Show or hide parts');

    expect(screen.getByRole('switch', { name: 'Show Head' })).toBeDisabled();
});

it('leads to the element’s editor on Done when a link opened it', async () => {
    const { id, elements } = SAMPLE.mod;
    await renderApp({ initialUrl: `/mod/${id}/paint?elementId=${elements[0].id}&field=skin`, samples: [SAMPLE] });

    await pressButton('Done');

    expect(screen.getByRole('tab', { name: 'Stats' })).toBeOnTheScreen();
});

it('groups the digits of a size in the cause of a refused import', async () => {
    const services = await openPackIcon();

    await importFile(services, encodePng(createSolidBitmap(4032, 1)));

    expect(screen.getByText(/That picture is 4,032×1 pixels/)).toBeOnTheScreen();
});

it('stores an imported picture', async () => {
    const services = await openPackIcon();

    await importFile(services, encodePng(createSolidBitmap(128, 128)));
    await advanceTime(1000);

    expect(findPngPixels(await readStoredIcon(services), '#ffffff')).toHaveLength(4096);
});

it('names the cause of a refused import and changes nothing', async () => {
    const services = await openPackIcon();

    await importFile(services, Uint8Array.of(0xff, 0xd8, 0xff));

    expect(screen.getByText(/That file isn’t a PNG picture/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

it('offers the starter look when the stored texture is unreadable', async () => {
    const { mod, texturePngs } = SAMPLE;
    const damagedPngs = new Map([...texturePngs].map(([id, png]) => [id, png.slice(0, 50)]));
    await renderApp({
        initialUrl: `/mod/${mod.id}/paint?elementId=${mod.elements[0].id}&field=skin`,
        samples: [{ mod, texturePngs: damagedPngs }],
    });

    await pressButton('Use starter look');

    expect(screen.getByLabelText(/^Your model/)).toBeOnTheScreen();
});
