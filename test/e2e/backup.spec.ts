import { expect } from '@playwright/test';

import { test } from './fixtures';

async function createAndPlayWolf(driver) {
    await driver.createMob('wolf');
    await driver.getControl('textbox', 'common.name').fill('Fire Dog');
    await driver.tapButton('common.useDefaultTexture');
    await driver.captureDownload(() => driver.tapButton('play.game'));
    await driver.tapButton('play.sent.guide.activate');
    await driver.getControl('heading', 'guide.activate.title').waitFor();
}

async function backUpMods(driver) {
    await driver.page.goto('/profile');
    return driver.captureDownload(() => driver.tapButton('backup.start'));
}

test('editing, playing and backing up request nothing but the app’s own files', async ({ page, driver }) => {
    const requests = [];
    page.context().on('request', (request) => requests.push({ url: request.url(), type: request.resourceType() }));
    page.on('websocket', (socket) => requests.push({ url: socket.url(), type: 'websocket' }));
    await page.goto('/?ad=none');

    await createAndPlayWolf(driver);
    await backUpMods(driver);

    // On a phone, the files of these types are part of the installed app.
    expect(new Set(requests.map(({ type }) => type))).toEqual(
        new Set(['document', 'script', 'stylesheet', 'font', 'image']),
    );
    expect(new Set(requests.map(({ url }) => new URL(url).origin))).toEqual(new Set([new URL(page.url()).origin]));
});

test('a backup file brings back a deleted mod', async ({ page, driver }) => {
    await page.goto('/?ad=none');
    await createAndPlayWolf(driver);
    const backupBytes = await backUpMods(driver);
    await driver.tapTab('tab.mods');
    await driver.tapButton('common.moreActions', { name: 'Wolf Mod' });
    await driver.tapButton('common.delete');
    await driver.tapButton('mod.delete.confirm');
    await driver.getControl('heading', 'myMods.empty.title').waitFor();

    await page.goto('/restore');
    await driver.pickFile('restore.pick', backupBytes);
    await driver.tapButton('restore.start', { count: 1 });
    await driver.tapButton('myMods.open');
    await driver.openMod('Wolf Mod');

    await expect(driver.getByName('button', 'Fire Dog')).toBeVisible();
});
