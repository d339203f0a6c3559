import { strToU8, zipSync } from 'fflate';

import { BACKUP_FORMAT_VERSION, INDEX_FILE_NAME, type ModBundle } from '@/core/backup/backupFormat';
import { buildBackup } from '@/core/backup/buildBackup';
import type { MobBaseId } from '@/core/catalog/mobs/mobBases';
import { createPaintedMob } from '@/dev/samples/createPaintedMob';
import { createSampleMod } from '@/dev/samples/sampleMod';

import type { Scenario } from './scenario';

function createMobSample(name: string, baseId: MobBaseId): ModBundle {
    return createSampleMod(name, (mod, context) => {
        mod.elements = [createPaintedMob(baseId, context)];
    });
}

function createNewerBackup(): Uint8Array {
    return zipSync({ [INDEX_FILE_NAME]: strToU8(JSON.stringify({ formatVersion: BACKUP_FORMAT_VERSION + 1 })) });
}

export const BACKUP_SCENARIOS: Scenario[] = [
    {
        name: 'backup',
        path: '/profile',
        async run(driver, captureState) {
            const storedSamples = [createMobSample('Dragon Rider', 'dragon'), createMobSample('Pet Picnic', 'fox')];
            const firstBackup = await buildBackup(storedSamples, new Date());
            await driver.tapButton('restore.title');
            await captureState('start');
            await driver.pickFile('restore.pick', firstBackup.slice(0, 1000));
            await driver.getControl('heading', 'restore.error.truncated.title').waitFor();
            await captureState('refused');
            await driver.pickFile('restore.pickAnother', strToU8('Not a zip file'));
            await driver.getControl('heading', 'restore.error.notZip.title').waitFor();
            await captureState('not-a-backup');
            await driver.pickFile('restore.pickAnother', createNewerBackup());
            await driver.getControl('heading', 'restore.error.newerFormat.title').waitFor();
            await captureState('newer-format');
            await driver.pickFile('restore.pickAnother', firstBackup);
            await driver.tapButton('restore.start', { count: 2 });
            await driver.tapButton('myMods.open');
            await driver.tapTab('tab.profile');
            await captureState('none-yet');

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
            await driver.getControl('button', 'myMods.open').waitFor();
            await captureState('result');
            await driver.tapButton('common.back');
            await driver.captureDownload(() => driver.tapButton('backup.start'));
            await captureState('backed-up');
        },
    },
    {
        name: 'backup-disk-full',
        path: '/restore?disk=full',
        async run(driver, captureState) {
            await driver.pickFile(
                'restore.pick',
                await buildBackup([createMobSample('Pet Picnic', 'fox')], new Date()),
            );
            await driver.tapButton('restore.start', { count: 1 });
            await driver.getControl('button', 'myMods.open').waitFor();
            await captureState('result');
        },
    },
];
