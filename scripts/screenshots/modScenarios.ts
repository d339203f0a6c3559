import type { Scenario } from './scenario';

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
            await driver.getControl('textbox', 'common.name').fill('Wonderful Mobs of the Wide World');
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
        name: 'not-found',
        path: '/mod/unknown',
        async run(driver, captureState) {
            await driver.getControl('heading', 'notFound.title').waitFor();
            await captureState('mod');
        },
    },
];
