import { kebabCase } from 'es-toolkit';

import { createDefaultKit, createDefaultTrades } from '@/core/mod/mechanic/createMechanic';
import {
    MAX_KIT_STACK_COUNT,
    MAX_TRADE_COUNT,
    MECHANIC_TEMPLATES,
    type MechanicTemplate,
} from '@/core/mod/mechanic/mechanicSchema';
import { MAX_ACTION_COUNT, type ActionType } from '@/core/mod/mechanic/ruleSchema';
import type { MessageId } from '@/core/text/message';

import type { Scenario } from './scenario';
import { addItems, scrollToText } from '../preview/listActions';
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
        name: 'mechanic-deleted',
        path: '/',
        async run(driver, captureState) {
            await createMechanic(driver, 'necromancer');
            const name = driver.translate('mechanic.necromancer.defaultMobName');
            await driver.tapButton('common.done');
            await driver.tapButton('common.moreActions', { name });
            await driver.tapButton('common.delete');
            await driver.tapButton('elementInUse.confirm');
            await driver.tapButton('mechanic.necromancer.name');
            await driver.getControl('button', 'mechanic.necromancer.addMob').waitFor();
            await captureState('boss');
        },
    },
    {
        name: 'mechanic-limits',
        path: '/',
        async run(driver, captureState) {
            await createMechanic(driver, 'starterKit');
            await addItems(driver, 'mechanic.starterKit.addStack', MAX_KIT_STACK_COUNT - createDefaultKit().length);
            await scrollToText(driver, driver.translate('mechanic.starterKit.limit', { max: MAX_KIT_STACK_COUNT }));
            await captureState('kit');
            await driver.page.goto('/');
            await createMechanic(driver, 'trader');
            await addItems(driver, 'mechanic.trader.addTrade', MAX_TRADE_COUNT - createDefaultTrades().length);
            await scrollToText(driver, driver.translate('mechanic.trader.limit', { max: MAX_TRADE_COUNT }));
            await captureState('trades');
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
            await scrollToText(driver, driver.translate('rule.actionLimit', { max: MAX_ACTION_COUNT }));
            await captureState('limit');
            await driver.tapButton('trigger.itemUsed');
            await driver.tapButton('trigger.playerJoined');
            await driver.getControl('switch', 'trigger.isFirstJoinOnly').scrollIntoViewIfNeeded();
            await captureState('join-trigger');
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
