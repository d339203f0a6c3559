import { findPngPixels } from '../support/findPngPixels';
import { layOutFlatCanvas, tapTexel } from '../support/paintCanvas';
import { readAddon } from '../support/readAddon';
import { pressButton, pressControl, readLaunchedFile, renderApp } from '../support/renderApp';

const PALETTE_PURPLE = '#8a4de0';

async function openSwordWithMirror() {
    const services = await renderApp({ initialUrl: '/new/weapon' });
    await pressButton('Flame Blade');
    await pressButton('Paint');
    layOutFlatCanvas(16);
    await pressControl('switch', 'Mirror');
    await pressControl('radio', 'Purple');
    return services;
}

async function exportPurplePixels(services) {
    await pressButton('Done');
    await pressButton('Play in game');
    const { resourcePack } = readAddon(await readLaunchedFile(services));
    const texturePath = resourcePack.findPath(/flame_blade\.png$/);
    return findPngPixels(resourcePack.readBytes(texturePath), PALETTE_PURPLE);
}

describe('drawing on a sword at x = 2 with mirror on', () => {
    it('fills x = 13 as well', async () => {
        const services = await openSwordWithMirror();

        await tapTexel(2, 4);

        expect(await exportPurplePixels(services)).toEqual([
            [2, 4],
            [13, 4],
        ]);
    });

    it('is cleared on both sides by one undo', async () => {
        const services = await openSwordWithMirror();
        await tapTexel(2, 4);

        await pressButton('Undo');

        expect(await exportPurplePixels(services)).toEqual([]);
    });
});
