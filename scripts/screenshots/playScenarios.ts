import type { Scenario } from './scenario';
import type { PreviewDriver } from '../preview/PreviewDriver';

async function playNewDragon(driver: PreviewDriver): Promise<void> {
    await driver.createMob('dragon');
    await driver.tapButton('common.useDefaultTexture');
    await driver.tapButton('play.game');
}

export const PLAY_SCENARIOS: Scenario[] = [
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
        name: 'share',
        path: '/?disk=stalled',
        async run(driver, captureState) {
            await driver.createMob('dragon');
            await driver.tapButton('common.useDefaultTexture');
            await driver.tapButton('common.back');
            await driver.openMod(
                driver.translate('mod.defaultName', { elementName: driver.translate('mob.dragon.name') }),
            );
            await driver.tapButton('play.share');
            await driver.getControl('button', 'common.cancel').waitFor();
            await captureState('progress');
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
