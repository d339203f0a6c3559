import type { Scenario } from './scenario';

export const CHECK_SCENARIOS: Scenario[] = [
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
            await driver.tapButton('common.back');
            await driver.getControl('tab', 'editorTab.stats').waitFor();
            await driver.tapButton('common.moreActions', { name: driver.translate('mob.zombie.name') });
            await driver.tapButton('common.delete');
            await driver.tapButton('check.title');
            await driver.getControl('button', 'check.showMe').waitFor();
            await captureState('empty-mod');
        },
    },
];
