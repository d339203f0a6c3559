import { MAX_DROP_ENTRY_COUNT } from '@/core/mod/dropSchema';

import type { Scenario } from './scenario';

export const MOB_SCENARIOS: Scenario[] = [
    {
        name: 'mob-picker',
        path: '/',
        async run(driver, captureState) {
            await driver.startNewMod('mob');
            await driver.getControl('button', 'mob.zombie.name').waitFor();
            await captureState('all');
            await driver.getControl('radio', 'mobCategory.flying').tap();
            await captureState('category');
            await driver.getControl('textbox', 'mobPicker.search').fill('qqq');
            await captureState('no-results');
        },
    },
    {
        name: 'mob-editor',
        path: '/',
        async run(driver, captureState) {
            await driver.createMob('dragon');
            await captureState('no-skin');
            await driver.tapButton('common.useDefaultTexture');
            await captureState('look');
            await driver.tapTab('editorTab.stats');
            await captureState('stats');
            await driver.tapButton('number.increase', { label: driver.translate('size.label') });
            await captureState('size');
            await driver.tapTab('editorTab.behavior');
            await captureState('behavior');
            await driver.getControl('switch', 'mobEditor.isRideable').scrollIntoViewIfNeeded();
            await captureState('riding');
            await driver.getControl('switch', 'spawn.enabled').tap();
            await captureState('attack');
            await driver.getControl('checkbox', 'biome.end').tap();
            await captureState('spawning');
            await driver.tapTab('editorTab.drops');
            await captureState('drops');
            await driver.tapButton('drop.add');
            await captureState('item-picker');
            await driver.tapButton('item.diamond');
            for (let dropCount = 2; dropCount < MAX_DROP_ENTRY_COUNT; dropCount++) {
                await driver.tapButton('drop.add');
                await driver.getControl('textbox', 'itemPicker.search').waitFor();
                await driver.tapButton('item.emerald');
            }
            await driver.page
                .getByText(driver.translate('drop.limit', { max: MAX_DROP_ENTRY_COUNT }))
                .scrollIntoViewIfNeeded();
            await captureState('drop-limit');
            await driver.tapTab('editorTab.appearance');
            await driver.tapButton('mobEditor.base');
            await captureState('base-picker');
            await driver.tapButton('mob.wolf.name');
            await driver.getControl('button', 'mobEditor.changeBase.confirm').waitFor();
            await captureState('change-base');
        },
    },
];
