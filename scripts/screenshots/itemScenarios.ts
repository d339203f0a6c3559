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
            await driver.tapButton('common.done');
            await driver.tapButton('armorSprite.dragon.chestplate');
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
            await driver.startNewMod('food');
            await driver.tapButton('sprite.burger');
            await driver.tapTab('editorTab.stats');
            await captureState('stats');
            await driver.tapTab('foodEffects.tab');
            await driver.tapButton('foodEffects.add');
            await captureState('effect-picker');
            await driver.tapButton('effect.jump_boost');
            await driver.getControl('slider', 'effectField.level').waitFor();
            await captureState('effects');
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
        },
    },
    {
        name: 'item-recipe',
        path: '/',
        async run(driver, captureState) {
            await driver.startNewMod('questItem');
            await driver.tapButton('sprite.dragonShard');
            await driver.tapButton('common.done');
            await driver.tapButton('mod.elements.add');
            await driver.tapButton('category.questItem');
            await driver.tapButton('sprite.magicStaff');
            await driver.tapTab('recipe.title');
            await driver.tapButton('recipe.add');
            await driver.tapButton('item.stick');
            await tapEmptySlot(driver, 3, 2);
            await driver.tapButton('sprite.dragonShard');
            await tapEmptySlot(driver, 1, 2);
            await tapEmptySlot(driver, 2, 2);
            await captureState('shaped');
            await driver.tapTab('recipe.furnace');
            await driver.tapButton('sprite.dragonShard');
            await captureState('furnace');
            await driver.tapButton('common.done');
            await driver.getControl('button', 'recipe.edit').waitFor();
            await driver.tapButton('common.done');
            await driver.tapButton('common.moreActions', { name: driver.translate('sprite.dragonShard') });
            await driver.tapButton('common.delete');
            await driver.getControl('button', 'elementInUse.confirm').waitFor();
            await captureState('delete-ingredient');
        },
    },
    {
        name: 'item-recipe-conflict',
        path: '/',
        async run(driver, captureState) {
            await driver.startNewMod('food');
            await driver.tapButton('sprite.donut');
            await driver.tapTab('recipe.title');
            await driver.tapButton('recipe.add');
            await driver.tapButton('item.diamond');
            await tapEmptySlot(driver, 1, 1);
            await tapEmptySlot(driver, 2, 1);
            await driver.tapButton('item.stick');
            await tapEmptySlot(driver, 3, 1);
            await captureState('warning');
            await driver.tapButton('recipe.resultCount.button', { count: 1 });
            await captureState('result-count');
        },
    },
];

async function openPicker(driver: PreviewDriver, category: ElementCategory, entryId: MessageId): Promise<void> {
    await driver.startNewMod(category);
    await driver.getControl('button', entryId).waitFor();
}

async function tapEmptySlot(driver: PreviewDriver, row: number, column: number): Promise<void> {
    await driver.tapButton('recipe.gridSlot', { row, column, itemName: driver.translate('recipe.emptySlot') });
}
