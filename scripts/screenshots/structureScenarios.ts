import type { Scenario } from './scenario';
import { dragOnPlan, selectTool, startTemplate, tapPlan } from '../preview/planActions';

// The tower is 11 cells wide, and the plan shows one more cell on each side.
const TOWER_VIEW_CELLS = 13;

export const STRUCTURE_SCENARIOS: Scenario[] = [
    {
        name: 'structure-gallery',
        path: '/',
        async run(driver, captureState) {
            await captureState('tiles');
            await driver.startNewMod('structure');
            await driver.getControl('button', 'structure.template.house.name').waitFor();
            await captureState('templates');
            await driver.tapButton('structure.template.house.name');
            await captureState('boss-question');
            await driver.tapButton('structure.gallery.withoutBoss');
            await driver.getControl('radio', 'structure.mode.preview').tap();
            await captureState('house');
            await driver.getControl('radio', 'structure.floor', { floorNumber: 1 }).tap();
            await captureState('cut-away');
        },
    },
    {
        name: 'structure-tower',
        path: '/',
        async run(driver, captureState) {
            async function captureSheet(stateName: string, x: number, z: number): Promise<void> {
                await tapPlan(driver, { x, z }, { floorNumber: 2, viewCellCount: TOWER_VIEW_CELLS });
                await captureState(stateName);
                await driver.tapButton('common.done');
                await driver.page.getByRole('dialog').waitFor({ state: 'hidden' });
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
            await driver.getControl('switch', 'spawn.enabled').tap();
            await captureState('settings');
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
            await selectTool(driver, 'room');
            await captureState('empty');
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
];
