import { range } from 'es-toolkit';

import { buildBackup } from '@/core/backup/buildBackup';
import { createMob } from '@/core/mod/mob/mobEdits';
import { MAX_ELEMENT_COUNT } from '@/core/mod/modSchema';
import { createZombieSample } from '@/dev/samples/mobSamples';
import { createSampleMod } from '@/dev/samples/sampleMod';

import type { Scenario } from './scenario';

const LONG_NAME = 'Wonderful Mobs of the Wide World';

/** Its mobs have no skin, so Check reports problems. */
function createFullSample() {
    return createSampleMod(LONG_NAME, (mod, context) => {
        mod.elements = range(MAX_ELEMENT_COUNT).map((index) => ({
            ...createMob('slime', context),
            displayName: `Slime ${index + 1}`,
        }));
    });
}

export const MOD_SCENARIOS: Scenario[] = [
    {
        name: 'first-launch',
        path: '/',
        async run(driver, captureState) {
            await driver.getControl('button', 'category.mob').waitFor();
            await captureState('create');
            await driver.tapTab('tab.mods');
            await captureState('my-mods');
            await driver.tapButton('tab.create');
            await driver.tapButton('category.mob');
            await captureState('destination');
        },
    },
    {
        name: 'my-mods',
        path: '/?samples=1',
        async run(driver, captureState) {
            await driver.tapTab('tab.mods');
            await captureState('list');
            await driver.tapButton('common.moreActions', { name: 'Zombie' });
            await captureState('menu');
            await driver.tapButton('common.delete');
            await driver.getControl('button', 'mod.delete.confirm').waitFor();
            await captureState('delete');
            await driver.tapButton('mod.delete.confirm');
            await driver.getControl('button', 'common.undo').waitFor();
            await captureState('undo');
            await driver.tapTab('tab.create');
            await driver.tapButton('category.mob');
            await captureState('destination');
        },
    },
    {
        name: 'mod',
        path: '/?samples=1',
        async run(driver, captureState) {
            await driver.openMod('All Bases');
            await captureState('filled');
            await driver.tapButton('common.moreActions', { name: 'All Bases' });
            await driver.tapButton('common.rename');
            await driver.getControl('textbox', 'common.name').fill('');
            await captureState('details-invalid');
            await driver.getControl('textbox', 'common.name').fill(LONG_NAME);
            await driver.tapButton('common.done');
            await captureState('long-name');
            await driver.tapButton('common.back');
            await driver.openMod('Zombie');
            await captureState('one-element');
            await driver.tapButton('common.moreActions', { name: 'Zombie' });
            await captureState('element-menu');
            await driver.tapButton('common.delete');
            await driver.getControl('button', 'common.undo').waitFor();
            await captureState('empty');
            await driver.tapButton('mod.elements.add');
            await captureState('add-element');
        },
    },
    {
        name: 'mod-full',
        path: '/restore?samples=1',
        async run(driver, captureState) {
            await driver.pickFile('restore.pick', await buildBackup([createFullSample()], new Date()));
            await driver.tapButton('restore.start', { count: 1 });
            await driver.tapButton('myMods.open');
            await driver.openMod('Hydra');
            await driver.captureDownload(() => driver.tapButton('play.share'));
            await driver.tapButton('common.back');
            await driver.openMod(LONG_NAME);
            await driver.tapButton('common.moreActions', { name: 'Slime 1' });
            await captureState('element-menu');
            await driver.tapButton('element.moveDown');
            await driver.tapButton('play.game');
            await captureState('blocked');
            await driver.page.keyboard.press('Escape');
            await driver.tapButton('common.back');
            await driver.getByName('button', LONG_NAME).scrollIntoViewIfNeeded();
            await captureState('statuses');
            await driver.tapTab('tab.create');
            await driver.tapButton('category.mob');
            await captureState('destination');
        },
    },
    {
        name: 'loading',
        path: '/mods?samples=1&disk=stalled',
        async run(driver, captureState) {
            await driver.tapRow('Zombie');
            await captureState('mod');
        },
    },
    {
        name: 'damaged',
        path: '/restore',
        async run(driver, captureState) {
            const sample = createZombieSample();
            await driver.pickFile('restore.pick', await buildBackup([sample], new Date()));
            await driver.tapButton('restore.start', { count: 1 });
            await driver.getControl('button', 'myMods.open').waitFor();
            await driver.page.goto(`/mod/${sample.mod.id}?disk=damaged`);
            await driver.page.getByText(driver.translate('failure.loadMod')).first().waitFor();
            await captureState('mod');
            await driver.tapButton('common.back');
            await driver.tapTab('tab.mods');
            await driver.getControl('button', 'myMods.damaged.title').waitFor();
            await captureState('list');
        },
    },
    {
        name: 'not-found',
        path: '/mod/unknown',
        async run(driver, captureState) {
            await driver.getControl('heading', 'notFound.title').waitFor();
            await captureState('mod');
        },
    },
];
