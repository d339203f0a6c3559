import type { GuideId } from '@/components/shell/guideRoute';
import type { ModBundle } from '@/core/backup/backupFormat';
import { buildBackup } from '@/core/backup/buildBackup';
import type { MobBaseId } from '@/core/catalog/mobs/mobBases';
import { createPaintedMob } from '@/dev/samples/createPaintedMob';
import { createSampleMod } from '@/dev/samples/sampleMod';

import type { Scenario } from './scenario';

const GUIDE_IDS: GuideId[] = ['firstMod', 'activate', 'findElements', 'update', 'share', 'backup', 'troubleshoot'];
const GUIDE_PAGE_COUNT = 3;

function createMobSample(name: string, baseId: MobBaseId): ModBundle {
    return createSampleMod(name, (mod, context) => {
        mod.elements = [createPaintedMob(baseId, context)];
    });
}

function createGuideScenario(guideId: GuideId): Scenario {
    return {
        name: `guide-${guideId}`,
        path: `/guide/${guideId}`,
        async run(driver, captureState) {
            await driver.getControl('heading', 'guides.related').waitFor();
            const headings = await driver.page.getByRole('heading').all();
            for (let pageIndex = 0; pageIndex < GUIDE_PAGE_COUNT; pageIndex++) {
                const heading = headings[Math.ceil((pageIndex * (headings.length - 1)) / (GUIDE_PAGE_COUNT - 1))];
                await heading.evaluate((element) => element.scrollIntoView());
                await captureState(`page-${pageIndex + 1}`);
            }
        },
    };
}

export const PROFILE_SCENARIOS: Scenario[] = [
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
    {
        name: 'profile-restore',
        path: '/profile',
        async run(driver, captureState) {
            const storedSamples = [createMobSample('Dragon Rider', 'dragon'), createMobSample('Pet Picnic', 'fox')];
            const firstBackup = await buildBackup(storedSamples, new Date());
            await driver.tapButton('restore.title');
            await captureState('start');
            await driver.pickFile('restore.pick', firstBackup.slice(0, 1000));
            await driver.getControl('heading', 'restore.error.truncated.title').waitFor();
            await captureState('refused');
            await driver.pickFile('restore.pickAnother', firstBackup);
            await driver.tapButton('restore.start', { count: 2 });
            await driver.tapButton('notFound.action');
            await driver.tapTab('tab.profile');

            const newSample = createMobSample('Haunted Tower', 'necromancer');
            const damagedSample: ModBundle = { ...createMobSample('Frost Zombies', 'zombie'), texturePngs: new Map() };
            await driver.tapButton('restore.title');
            await driver.pickFile(
                'restore.pick',
                await buildBackup([newSample, ...storedSamples, damagedSample], new Date()),
            );
            await driver.getControl('switch', 'restore.replace', { name: 'Dragon Rider' }).tap();
            await captureState('preview');
            await driver.tapButton('restore.start', { count: 2 });
            await captureState('confirm');
            await driver.tapButton('restore.confirm');
            await driver.getControl('button', 'notFound.action').waitFor();
            await captureState('result');
            await driver.tapButton('common.back');
            await driver.captureDownload(() => driver.tapButton('backup.start'));
            await captureState('backed-up');
        },
    },
    {
        name: 'profile-disk-full',
        path: '/restore?disk=full',
        async run(driver, captureState) {
            await driver.pickFile(
                'restore.pick',
                await buildBackup([createMobSample('Pet Picnic', 'fox')], new Date()),
            );
            await driver.tapButton('restore.start', { count: 1 });
            await driver.getControl('button', 'notFound.action').waitFor();
            await captureState('result');
        },
    },
];
