import type { MessageId } from '@/core/text/message';

import type { Scenario } from './scenario';
import type { PreviewDriver } from '../preview/PreviewDriver';

const LONG_NAME = 'The Three-Headed Dragon of Doom!';

async function addPart(driver: PreviewDriver, nameId: MessageId): Promise<void> {
    await driver.tapButton('creature.add');
    await driver.tapButton(nameId);
    await driver.getControl('heading', 'creature.add.title').waitFor({ state: 'detached' });
}

export const CREATURE_SCENARIOS: Scenario[] = [
    {
        name: 'creature-dragon',
        path: '/',
        async run(driver, captureState) {
            await driver.startNewMod('creature');
            await driver.getControl('button', 'bodyPlan.singleBox').waitFor();
            await captureState('picker');
            await driver.getControl('radio', 'mobCategory.flying').tap();
            await driver.tapButton('mob.dragon.name');
            await driver.getControl('button', 'creature.copy').waitFor();
            await captureState('size');
            await driver.tapButton('creature.copy');
            await driver.tapButton('creature.copy');
            await driver.tapTab('creature.tab.position');
            await captureState('three-heads');
            await driver.getControl('radio', 'partType.wing.pair').tap();
            await driver.tapTab('creature.tab.parent');
            await captureState('parent');
            await driver.tapButton('common.done');
            await driver.getControl('tab', 'editorTab.stats').waitFor();
            await captureState('settings');
            await driver.getControl('textbox', 'common.name').fill(LONG_NAME);
            await driver.tapButton('mobEditor.changeBody');
            await driver.getControl('button', 'creature.copy').waitFor();
            await captureState('long-name');
        },
    },
    {
        name: 'creature-box',
        path: '/',
        async run(driver, captureState) {
            await driver.startNewMod('creature');
            await driver.tapButton('bodyPlan.singleBox');
            await driver.tapButton('common.delete');
            await captureState('empty');
            await driver.tapButton('common.undo');
            await driver.tapButton('creature.add');
            await captureState('add');
            await driver.tapButton('partType.head.single');
            await addPart(driver, 'partType.other.single');
            await addPart(driver, 'partType.leg.pair');
            await addPart(driver, 'partType.arm.pair');
            await addPart(driver, 'partType.tail.single');
            await addPart(driver, 'partType.wing.pair');
            await driver.tapTab('creature.tab.rotation');
            await captureState('rotation');
            await driver.getControl('radio', 'partType.head.single').tap();
            await driver.tapButton('common.delete');
            await captureState('delete');
        },
    },
    {
        name: 'creature-limit',
        path: '/',
        async run(driver, captureState) {
            await driver.createMob('dragon');
            await driver.tapButton('mobEditor.changeBody');
            await driver.getControl('radio', 'partType.body.single').tap();
            await driver.getControl('switch', 'creature.mirror').tap();
            await driver.tapButton('creature.copy');
            await captureState('full');
            await driver.tapButton('creature.copy');
            await captureState('refused');
        },
    },
];
