import type { MessageId } from '@/core/text/message';
import type { ElementCategory } from '@/core/thumbnail/elementCategory';

import type { Scenario } from './scenario';
import type { PreviewDriver } from '../preview/PreviewDriver';

export const ITEM_SCENARIOS: Scenario[] = [
    {
        name: 'item-tool',
        path: '/',
        async run(driver, captureState) {
            await openPicker(driver, 'weapon', 'sprite.flameBlade');
            await captureState('picker');
            await driver.getControl('radio', 'itemType.pickaxe').tap();
            await driver.tapButton('sprite.crystalPickaxe');
            await driver.getControl('button', 'common.useDefaultTexture').waitFor();
            await captureState('no-texture');
            await driver.tapButton('common.useDefaultTexture');
            await driver.getControl('switch', 'itemEditor.hasGlint').tap();
            await driver.tapTab('editorTab.stats');
            await captureState('stats');
            await driver.tapTab('recipe.title');
            await captureState('no-recipe');
            await driver.tapTab('editorTab.appearance');
            await driver.tapButton('defaultTexture.label');
            await captureState('default-textures');
            await driver.tapButton('sprite.dragonPickaxe');
            await driver.getControl('button', 'defaultTexture.change.confirm').waitFor();
            await captureState('change-texture');
        },
    },
    {
        name: 'item-shield',
        path: '/',
        async run(driver, captureState) {
            await driver.startNewMod('weapon');
            await driver.getControl('radio', 'itemType.shield').tap();
            await driver.tapButton('sprite.knightShield');
            await driver.getControl('textbox', 'common.name').fill('');
            await driver.page.getByRole('alert').last().scrollIntoViewIfNeeded();
            await captureState('empty-name');
            await driver.getControl('textbox', 'common.name').fill('The Big Shield of the Moon Kings');
            await driver.tapTab('editorTab.stats');
            await captureState('long-name');
        },
    },
    {
        name: 'item-armor',
        path: '/',
        async run(driver, captureState) {
            await openPicker(driver, 'armor', 'armorSet.dragon');
            await captureState('picker');
            await driver.tapButton('armorSet.dragon');
            await driver.getControl('button', 'wornTexture.label').waitFor();
            await captureState('set');
            await driver.page.getByLabel(driver.translate('armorSet.show')).tap();
            await driver.tapTab('editorTab.stats');
            await captureState('piece');
            await driver.getControl('radio', 'armorSprite.dragon.chestplate').tap();
            await driver.tapTab('editorTab.appearance');
            await driver.getControl('button', 'wornTexture.label').waitFor();
            await captureState('chestplate');
            await driver.tapButton('wornTexture.label');
            await driver.getControl('button', 'common.undo').waitFor();
            await captureState('paint');
        },
    },
    {
        name: 'item-food',
        path: '/',
        async run(driver, captureState) {
            await openPicker(driver, 'food', 'sprite.burger');
            await captureState('picker');
            await driver.tapButton('sprite.burger');
            await driver.tapTab('editorTab.stats');
            await captureState('stats');
            await driver.tapTab('foodEffects.tab');
            await driver.tapButton('foodEffects.add');
            await captureState('effect-picker');
            await driver.tapButton('effect.jump_boost');
            await driver.getControl('slider', 'effectField.level').waitFor();
            await captureState('effects');
            for (const effectId of ['speed', 'strength', 'regeneration', 'instant_health'] as const) {
                await driver.tapButton('foodEffects.add');
                await driver.tapButton(`effect.${effectId}`);
            }
            await driver.page.getByText(driver.translate('foodEffects.limit', { max: 5 })).scrollIntoViewIfNeeded();
            await captureState('effect-limit');
        },
    },
    {
        name: 'item-block',
        path: '/',
        async run(driver, captureState) {
            await openPicker(driver, 'block', 'blockSprite.ore');
            await captureState('picker');
            await driver.tapButton('blockSprite.crystal');
            await driver.tapButton('common.useDefaultTexture');
            await driver.getControl('switch', 'blockEditor.hasSeparateFaces').tap();
            await captureState('look');
            await driver.tapTab('editorTab.stats');
            await captureState('stats');
            await driver.tapTab('editorTab.drops');
            await driver.getControl('switch', 'blockEditor.dropsItself').tap();
            await captureState('drops');
            await driver.tapButton('drop.add');
            await driver.getControl('textbox', 'itemPicker.search').fill('copper');
            await captureState('item-search');
            await driver.getControl('textbox', 'itemPicker.search').fill('qqq');
            await captureState('item-no-results');
        },
    },
];

async function openPicker(driver: PreviewDriver, category: ElementCategory, entryId: MessageId): Promise<void> {
    await driver.startNewMod(category);
    await driver.getControl('button', entryId).waitFor();
}
