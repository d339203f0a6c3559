import type { Scenario } from './scenario';

export const EXAMPLE_SCENARIOS: Scenario[] = [
    {
        name: 'examples',
        path: '/?ad=none',
        async run(driver, captureState) {
            await driver.getControl('button', 'example.dragonRider.name').scrollIntoViewIfNeeded();
            await captureState('carousel');
            await driver.tapButton('examples.viewAll');
            await captureState('all');
            await driver.tapButton('example.petPicnic.name');
            await captureState('preview');
            await driver.tapButton('play.world');
            await driver.getControl('heading', 'play.sent.world.title').waitFor();
            await captureState('world-sent');
            await driver.tapButton('common.done');
            await driver.tapButton('example.remix');
            await captureState('remixed');
        },
    },
    {
        name: 'examples-random-mob',
        path: '/?ad=none',
        async run(driver, captureState) {
            await driver.startNewMod('mob');
            await captureState('picker');
            await driver.tapButton('randomMob.generate');
            await driver.getControl('tab', 'editorTab.stats').waitFor();
            await captureState('editor');
            await driver.tapButton('play.game');
            await driver.getControl('heading', 'play.sent.title').waitFor();
            await captureState('sent');
        },
    },
];
