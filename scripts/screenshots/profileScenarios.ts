import type { Scenario } from './scenario';

export const PROFILE_SCENARIOS: Scenario[] = [
    {
        name: 'profile',
        path: '/',
        async run(driver, captureState) {
            await driver.tapTab('tab.profile');
            await captureState('first-use');
            await driver.tapButton('language.title');
            await captureState('language');
            await driver.page.getByRole('radio', { checked: true }).tap();
            await driver.tapButton('idea.title');
            await captureState('idea-empty');
            await driver
                .getControl('textbox', 'idea.text')
                .fill('A phoenix that comes back to life from its own ashes!');
            await captureState('idea-filled');
            await driver.tapButton('common.back');
            await driver.tapButton('about.title');
            await captureState('about');
            await driver.tapButton('licenses.title');
            await captureState('licenses');
            await driver.tapRow('@babel/core');
            await captureState('license');
        },
    },
];
