import type { Scenario } from './scenario';
import type { PreviewDriver } from '../preview/PreviewDriver';

async function playNewDragon(driver: PreviewDriver): Promise<void> {
    await driver.createMob('dragon');
    await driver.tapButton('common.useDefaultTexture');
    await driver.tapButton('play.game');
}

export const PLAY_SCENARIOS: Scenario[] = [
    {
        name: 'check',
        path: '/',
        async run(driver, captureState) {
            await driver.createMob('zombie');
            await driver.tapTab('editorTab.stats');
            const speedPoint = await driver.getPoint(driver.getControl('slider', 'speed.label'), 0.8, 0.5);
            await driver.page.touchscreen.tap(speedPoint.x, speedPoint.y);
            await driver.tapTab('editorTab.drops');
            const label = driver.translate('drop.minCount');
            await driver.tapButton('number.type', { label, value: 0 });
            await driver.getByName('textbox', label).fill('500');
            await captureState('invalid-number');
            await driver.getByName('textbox', label).fill('5');
            await driver.tapButton('play.game');
            await captureState('blocked');
            await driver.tapButton('check.showMe');
            await driver.getControl('heading', 'check.warnings').waitFor();
            await captureState('problems');
            await driver.tapButton('check.showMe');
            await captureState('highlighted-field');
            await driver.tapButton('common.done');
            await driver.tapButton('common.useDefaultTexture');
            await driver.tapButton('problem.invertedDrop.fix');
            await driver.tapButton('problem.highSpeed.fix', { maxSpeedBps: 10 });
            await captureState('ready');
        },
    },
    {
        name: 'play',
        path: '/?ad=slow',
        async run(driver, captureState) {
            await playNewDragon(driver);
            await captureState('progress');
            await driver.getControl('button', 'play.sent.sendAgain').waitFor();
            await captureState('sent');
        },
    },
    {
        name: 'game-missing',
        path: '/?game=missing',
        async run(driver, captureState) {
            await playNewDragon(driver);
            await captureState('play');
        },
    },
    {
        name: 'disk-full',
        path: '/?disk=full&ad=none',
        async run(driver, captureState) {
            await playNewDragon(driver);
            await captureState('play');
            await driver.tapButton('common.close');
            await captureState('editor');
            await driver.tapButton('common.back');
            await driver.tapTab('tab.profile');
            await driver.tapButton('backup.start');
            await driver.page.getByText(driver.translate('failure.storageFull')).waitFor();
            await captureState('backup');
        },
    },
];
