import { MAX_LOOT_ENTRY_COUNT } from '@/core/mod/structure/structureSchema';
import type { Tool } from '@/core/structure/tools';

import type { Scenario } from './scenario';
import { addItems, scrollToText } from '../preview/listActions';
import {
    dragOnPlan,
    getPlanPoint,
    selectTool,
    startEmptyPlan,
    startTemplate,
    tapPlan,
    type PagePoint,
} from '../preview/planActions';
import type { PreviewDriver } from '../preview/PreviewDriver';
import { waitForStablePage } from '../preview/waitForStablePage';

// The tower is 11 cells wide, and the plan shows one more cell on each side.
const TOWER_VIEW_CELL_COUNT = 13;

export const STRUCTURE_SCENARIOS: Scenario[] = [
    {
        name: 'structure-gallery',
        path: '/',
        async run(driver, captureState) {
            await driver.startNewMod('structure');
            await driver.getControl('heading', 'structure.gallery.title').waitFor();
            await captureState('templates');
            await driver.tapButton('structure.template.house.name');
            await captureState('boss-question');
            await driver.tapButton('structure.gallery.withoutBoss');
            await driver.getControl('radio', 'structure.mode.preview').tap();
            await captureState('house');
            await driver.getControl('radio', 'structure.floor', { floorNumber: 1 }).tap();
            await captureState('cut-away');
            await driver.page.goto('/');
            await startTemplate(driver, 'dungeon');
            await captureState('dungeon');
        },
    },
    {
        name: 'structure-tower',
        path: '/',
        async run(driver, captureState) {
            async function captureSheet(stateName: string, x: number, z: number): Promise<void> {
                await tapPlan(driver, { x, z }, { floorNumber: 2, viewCellCount: TOWER_VIEW_CELL_COUNT });
                await captureState(stateName);
                await closeSheet(driver);
            }

            await startTemplate(driver, 'tower');
            await captureState('plan');
            await driver.getControl('radio', 'structure.floor', { floorNumber: 2 }).tap();
            await captureSheet('chest', 4, 1);
            await captureSheet('trap', -2, -2);
            await captureSheet('key-door', 1, -2);
            await captureSheet('room', 0, 2);
            await captureState('selected-room');
            await driver.tapButton('structure.settings');
            await captureState('settings');
            await driver.getControl('switch', 'spawn.enabled').tap();
            await captureState('generation');
            await driver.getControl('checkbox', 'biome.plains').tap();
            await driver.getControl('checkbox', 'biome.forest').tap();
            await scrollToText(driver, driver.translate('problem.structure.noBiomes.detail'));
            await captureState('no-biomes');
        },
    },
    {
        name: 'structure-custom',
        path: '/',
        async run(driver, captureState) {
            await driver.startNewMod('customStructure');
            await driver.getControl('button', 'structure.theme.wood').waitFor();
            await captureState('themes');
            await driver.tapButton('structure.theme.wood');
            await driver.getControl('radio', 'structure.tool.room').waitFor();
            await captureState('empty');
            await selectTool(driver, 'room');
            await dragOnPlan(driver, { x: -3.5, z: -3.5 }, { x: 3.5, z: 2.5 });
            await captureState('no-entrance');
            await driver.tapButton('structure.floor.add');
            await captureState('upper-floor');
            await driver.tapButton('common.moreActions', {
                name: driver.translate('structure.floor', { floorNumber: 2 }),
            });
            await captureState('floor-menu');
        },
    },
    {
        name: 'structure-features',
        path: '/',
        async run(driver, captureState) {
            /** The first tap draws the tile, and the second opens its settings. */
            async function openNewFeature(tool: Tool, { x, y }: PagePoint): Promise<void> {
                await selectTool(driver, tool);
                await driver.page.touchscreen.tap(x, y);
                await waitForStablePage(driver.page);
                await driver.page.touchscreen.tap(x, y);
                await waitForStablePage(driver.page);
            }

            await startEmptyPlan(driver);
            // The cells keep their page positions when the status row resizes the plan's viewport.
            const doorPoint = await getPlanPoint(driver, { x: 0.5, z: 2.5 });
            const trapPoint = await getPlanPoint(driver, { x: -1.5, z: -1.5 });
            const roomPoint = await getPlanPoint(driver, { x: 0.5, z: 0.5 });
            const chestPoint = await getPlanPoint(driver, { x: 2.5, z: -2.5 });
            await dragOnPlan(driver, { x: -3.5, z: -3.5 }, { x: 3.5, z: 2.5 });
            await openNewFeature('keyDoor', doorPoint);
            await captureState('no-key-holder');
            await closeSheet(driver);
            await captureState('missing-key');
            await openNewFeature('trap', trapPoint);
            await driver.getControl('radio', 'structure.trap.tnt').tap();
            await scrollToText(driver, driver.translate('structure.trap.tnt.warning'));
            await captureState('tnt');
            await closeSheet(driver);
            await selectTool(driver, 'select');
            await driver.page.touchscreen.tap(roomPoint.x, roomPoint.y);
            await captureState('empty-room');
            await driver.tapButton('structure.resident.addBoss');
            await captureState('boss');
            await closeSheet(driver);
            await openNewFeature('chest', chestPoint);
            await captureState('empty-chest');
            await addItems(driver, 'structure.loot.add', MAX_LOOT_ENTRY_COUNT);
            await scrollToText(driver, driver.translate('structure.limit.loot', { max: MAX_LOOT_ENTRY_COUNT }));
            await captureState('loot-limit');
        },
    },
    {
        name: 'structure-largest',
        path: '/?samples=1',
        async run(driver, captureState) {
            await driver.openMod('Structures');
            await driver.tapRow('Sand Palace');
            await driver.getControl('radio', 'structure.tool.select').waitFor();
            await captureState('plan');
            await driver.tapButton('structure.floor.add');
            await captureState('floor-limit');
        },
    },
];

async function closeSheet(driver: PreviewDriver): Promise<void> {
    await driver.tapButton('common.done');
    await driver.page.getByRole('dialog').waitFor({ state: 'hidden' });
}
