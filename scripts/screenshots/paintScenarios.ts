import { zombieBase } from '@/core/catalog/mobs/bases/zombie';
import { paintBaseSkin } from '@/core/catalog/mobs/paintBaseSkin';
import { getStampBitmap } from '@/core/catalog/stamps/stamps';
import { createBitmap } from '@/core/paint/bitmap';
import { encodePng } from '@/core/paint/png';
import { recolorBitmap } from '@/core/paint/recolor';

import type { Scenario } from './scenario';

export const PAINT_SCENARIOS: Scenario[] = [
    {
        name: 'paint-skin',
        path: '/',
        async run(driver, captureState) {
            await driver.createMob('zombie');
            await driver.tapButton('common.paint');
            await driver.tapButton('paint.presets.title');
            await captureState('looks');
            await driver.tapButton('paint.preset.ice');
            await driver.getControl('switch', 'paint.mirror').tap();
            const canvas = driver.getControl('img', 'paint.canvas.model');
            await driver.dragFingers([
                await driver.getPoint(canvas, 0.42, 0.65),
                await driver.getPoint(canvas, 0.42, 0.8),
            ]);
            await captureState('model');
            await driver.getControl('radio', 'paint.view.flat').tap();
            await driver.getControl('radio', 'paint.tool.shade').tap();
            await captureState('flat');
            await driver.tapButton('paint.zoom.label', { zoom: 1 });
            await driver.getControl('radio', 'paint.tool.erase').tap();
            await driver.getControl('radio', 'paint.brush.size', { size: 3 }).tap();
            await captureState('zoomed');
            await driver.getControl('radio', 'paint.view.model').tap();
            await driver.getControl('radio', 'paint.tool.stamp').tap();
            await captureState('stamps');
            await driver.tapButton('paint.stamp.sunglasses');
            await driver.tapButton('paint.parts.title');
            await captureState('parts');
            await driver.tapButton('paint.parts.isolate.label', { name: driver.translate('paint.part.head') });
            await captureState('isolated');
        },
    },
    {
        name: 'paint-item',
        path: '/',
        async run(driver, captureState) {
            await driver.startNewMod('weapon');
            await driver.tapButton('sprite.flameBlade');
            await driver.tapButton('common.paint');
            await driver.getControl('switch', 'paint.mirror').tap();
            await captureState('canvas');
            await driver.tapButton('paint.presets.title');
            await captureState('looks');
            await driver.tapButton('paint.preset.blank');
            await captureState('blank');
            await driver.pickFile('paint.import.label', encodePng(getStampBitmap('heart')));
            await driver.getControl('button', 'paint.import.label').waitFor();
            await captureState('imported');
        },
    },
    {
        name: 'paint-armor',
        path: '/',
        async run(driver, captureState) {
            await driver.startNewMod('armor');
            await driver.tapButton('armorSet.dragon');
            await driver.tapButton('wornTexture.label');
            await driver.getControl('img', 'paint.canvas.model').waitFor();
            await captureState('model');
        },
    },
    {
        name: 'paint-block',
        path: '/',
        async run(driver, captureState) {
            await driver.startNewMod('block');
            await driver.tapButton('blockSprite.ore');
            await driver.tapButton('common.paint');
            await driver.getControl('radio', 'paint.tool.fill').tap();
            await captureState('fill');
        },
    },
    {
        name: 'paint-import',
        path: '/',
        async run(driver, captureState) {
            await driver.createMob('zombie');
            await driver.tapButton('common.paint');
            await driver.pickFile('paint.import.label', encodePng(createBitmap(100, 80)));
            await driver.getControl('heading', 'paint.import.refused.title').waitFor();
            await captureState('refused');
            await driver.tapButton('common.close');
            await driver.pickFile('paint.import.label', encodePng(recolorBitmap(paintBaseSkin(zombieBase), 'fire')));
            await driver.getControl('heading', 'paint.import.layout.title').waitFor();
            await captureState('layout');
        },
    },
    {
        name: 'paint-icon',
        path: '/',
        async run(driver, captureState) {
            await driver.createMob('dragon');
            await driver.tapButton('common.done');
            await driver.getControl('button', 'paint.modIcon').waitFor();
            await captureState('badge');
            await driver.tapButton('paint.modIcon');
            await driver.getControl('img', 'paint.canvas.flat').waitFor();
            await captureState('canvas');
            await driver.tapButton('paint.colors.open');
            await captureState('colors');
            await driver.tapButton('paint.colors.custom');
            await captureState('color-picker');
        },
    },
];
