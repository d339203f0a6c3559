import type { StructureTemplateId } from '@/core/catalog/structures/structureTemplates';
import type { Position } from '@/core/structure/direction';
import type { Tool } from '@/core/structure/tools';

import type { PreviewDriver } from './PreviewDriver';

export type PagePoint = { x: number; y: number };

/** `viewCellCount` is how many cells fit along the shorter side of the viewport. */
const EMPTY_PLAN_VIEW = { floorNumber: 1, viewCellCount: 12 };

/** From the Create tab to the builder. */
export async function startTemplate(driver: PreviewDriver, templateId: StructureTemplateId): Promise<void> {
    await driver.startNewMod('structure');
    // An example on the Create tab can have the same name as a template.
    await driver.getControl('heading', 'structure.gallery.title').waitFor();
    await driver.tapButton(`structure.template.${templateId}.name`);
    await driver.getControl('radio', 'structure.tool.select').waitFor();
}

/** From the Create tab to an empty plan. */
export async function startEmptyPlan(driver: PreviewDriver): Promise<void> {
    await driver.startNewMod('customStructure');
    await driver.tapButton('structure.theme.wood');
    // The tap waits until the screen accepts touches.
    await selectTool(driver, 'room');
}

export async function selectTool(driver: PreviewDriver, tool: Tool): Promise<void> {
    await driver.getControl('radio', `structure.tool.${tool}`).tap();
}

/** Returns the page point that is `offset` cells from the centre of the plan's viewport. */
export async function getPlanPoint(
    driver: PreviewDriver,
    offset: Position,
    view = EMPTY_PLAN_VIEW,
): Promise<PagePoint> {
    const plan = driver.getControl('img', 'structure.plan.label', { floorNumber: view.floorNumber });
    const corner = await driver.getPoint(plan, 0, 0);
    const center = await driver.getPoint(plan, 0.5, 0.5);
    const cellSize = (2 * Math.min(center.x - corner.x, center.y - corner.y)) / view.viewCellCount;
    return { x: center.x + offset.x * cellSize, y: center.y + offset.z * cellSize };
}

export async function tapPlan(driver: PreviewDriver, offset: Position, view = EMPTY_PLAN_VIEW): Promise<void> {
    const { x, y } = await getPlanPoint(driver, offset, view);
    await driver.page.touchscreen.tap(x, y);
}

export async function dragOnPlan(driver: PreviewDriver, start: Position, end: Position): Promise<void> {
    await driver.dragFingers([await getPlanPoint(driver, start), await getPlanPoint(driver, end)]);
}
