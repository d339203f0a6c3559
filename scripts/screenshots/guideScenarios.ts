import { GUIDE_IDS, type GuideId } from '@/components/shell/guideIds';

import type { Scenario } from './scenario';

function createGuideScenario(guideId: GuideId): Scenario {
    return {
        name: `guide-${guideId}`,
        path: `/guide/${guideId}`,
        async run(driver, captureState) {
            const lastHeading = driver.getControl('heading', 'guides.related');
            await lastHeading.waitFor();
            await captureState('top');
            const headings = await driver.page.getByRole('heading').all();
            await headings[Math.floor(headings.length / 2)].evaluate((element) => element.scrollIntoView());
            await captureState('middle');
            await lastHeading.evaluate((element) => element.scrollIntoView());
            await captureState('bottom');
        },
    };
}

export const GUIDE_SCENARIOS: Scenario[] = [
    {
        name: 'guide-list',
        path: '/',
        async run(driver, captureState) {
            await driver.tapTab('tab.guides');
            await captureState('tab');
        },
    },
    ...GUIDE_IDS.map(createGuideScenario),
    {
        name: 'guide-link',
        path: '/?ad=none',
        async run(driver, captureState) {
            await driver.createMob('dragon');
            await driver.tapButton('common.useDefaultTexture');
            for (const guideId of ['activate', 'update'] as const) {
                await driver.tapButton('play.game');
                await driver.getControl('button', `play.sent.guide.${guideId}`).waitFor();
                await captureState(guideId);
                await driver.tapButton(`play.sent.guide.${guideId}`);
                await driver.getControl('heading', `guide.${guideId}.title`).waitFor();
                await driver.tapButton('common.back');
            }
        },
    },
];
