import { kebabCase } from 'es-toolkit';

import { MECHANIC_TEMPLATES, type MechanicTemplate } from '@/core/mod/mechanic/mechanicSchema';
import type { ActionType } from '@/core/mod/mechanic/ruleSchema';
import type { MessageId } from '@/core/text/message';

import type { Scenario } from './scenario';
import type { PreviewDriver } from '../preview/PreviewDriver';

export const MECHANIC_SCENARIOS: Scenario[] = [
    {
        name: 'mechanic-gallery',
        path: '/',
        async run(driver, captureState) {
            await driver.startNewMod('mechanic');
            await driver.getControl('button', 'mechanic.necromancer.name').waitFor();
            await captureState('top');
            await driver.getControl('button', 'mechanic.rule.name').scrollIntoViewIfNeeded();
            await captureState('bottom');
        },
    },
    ...MECHANIC_TEMPLATES.map(createTemplateScenario),
    {
        name: 'mechanic-problems',
        path: '/',
        async run(driver, captureState) {
            await createMechanic(driver, 'hunt');
            await removeEntry(driver, 'mob.zombie.name');
            await captureState('no-target');
            await driver.tapButton('mechanic.hunt.addTarget');
            await driver.getControl('button', 'mob.creeper.name').waitFor();
            await captureState('mob-picker');
            await driver.tapButton('mob.creeper.name');
            await driver.tapButton('common.done');
            await driver.getControl('switch', 'mod.givesItemsOnJoin').scrollIntoViewIfNeeded();
            await captureState('mod');
        },
    },
    {
        name: 'mechanic-actions',
        path: '/',
        async run(driver, captureState) {
            await createMechanic(driver, 'rule');
            await driver.tapButton('trigger.itemUsed');
            await captureState('trigger-picker');
            await driver.tapButton('trigger.mobHit');
            await removeEntry(driver, 'action.lightning');
            await captureState('removed');
            await driver.getControl('button', 'common.undo').waitFor({ state: 'hidden' });
            await captureState('none');
            for (const type of ['effect', 'explosion', 'message', 'sound', 'teleport'] as const) {
                await addAction(driver, type);
                await captureState(type);
            }
        },
    },
    {
        name: 'mechanic-more-actions',
        path: '/',
        async run(driver, captureState) {
            await createMechanic(driver, 'rule');
            await driver.tapButton('rule.addAction');
            await captureState('picker');
            await pickAction(driver, 'summon');
            await captureState('summon');
            for (const type of ['give', 'projectile', 'ignite'] as const) {
                await addAction(driver, type);
                await captureState(type);
            }
        },
    },
];

function createTemplateScenario(template: MechanicTemplate): Scenario {
    return {
        name: `mechanic-${kebabCase(template)}`,
        path: '/',
        async run(driver, captureState) {
            await createMechanic(driver, template);
            await captureState('top');
            await driver.getControl('textbox', 'common.name').scrollIntoViewIfNeeded();
            await captureState('bottom');
        },
    };
}

async function createMechanic(driver: PreviewDriver, template: MechanicTemplate): Promise<void> {
    await driver.startNewMod('mechanic');
    await driver.tapButton(`mechanic.${template}.name`);
    await driver.getControl('heading', 'mechanic.summaryTitle').waitFor();
}

async function addAction(driver: PreviewDriver, type: ActionType): Promise<void> {
    await driver.tapButton('rule.addAction');
    await pickAction(driver, type);
}

/** Picks an action in the open sheet and scrolls its new card to the top. */
async function pickAction(driver: PreviewDriver, type: ActionType): Promise<void> {
    await driver.tapButton(`action.${type}`);
    await driver.getControl('heading', `action.${type}`).evaluate((heading) => heading.scrollIntoView());
}

async function removeEntry(driver: PreviewDriver, nameId: MessageId): Promise<void> {
    await driver.tapButton('common.remove', { name: driver.translate(nameId) });
}
