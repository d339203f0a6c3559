import type { Scenario } from './scenario';
import type { PreviewDriver } from '../preview/PreviewDriver';

export const RECIPE_SCENARIOS: Scenario[] = [
    {
        name: 'recipe-staff',
        path: '/',
        async run(driver, captureState) {
            await driver.startNewMod('questItem');
            await driver.tapButton('sprite.dragonShard');
            await driver.tapTab('editorTab.stats');
            await captureState('shard-stats');
            await driver.tapButton('common.done');
            await driver.tapButton('mod.elements.add');
            await driver.tapButton('category.questItem');
            await driver.tapButton('sprite.magicStaff');
            await driver.tapTab('recipe.title');
            await driver.tapButton('recipe.add');
            await driver.getControl('button', 'item.stick').waitFor();
            await captureState('empty');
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
            await captureState('editor-tab');
            await driver.tapButton('common.done');
            await driver.tapButton('common.moreActions', { name: driver.translate('sprite.dragonShard') });
            await driver.tapButton('common.delete');
            await driver.getControl('button', 'elementInUse.confirm').waitFor();
            await captureState('delete-ingredient');
        },
    },
    {
        name: 'recipe-food',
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
            await driver.getControl('switch', 'recipe.isShaped').tap();
            await captureState('shapeless');
            await driver.tapButton('common.moreActions', { name: driver.translate('recipe.title') });
            await captureState('menu');
            await driver.tapButton('recipe.clear');
            await driver.getControl('button', 'common.undo').waitFor();
            await captureState('cleared');
            await driver.tapButton('common.undo');
            await driver.tapButton('recipe.resultCount.button', { count: 1 });
            await captureState('result-count');
        },
    },
];

async function tapEmptySlot(driver: PreviewDriver, row: number, column: number): Promise<void> {
    await driver.tapButton('recipe.gridSlot', { row, column, itemName: driver.translate('recipe.emptySlot') });
}
