import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

import type { MobBaseId } from '@/core/catalog/mobs/mobBases';
import type { MessageId, MessageValues, Translate } from '@/core/text/message';
import type { ElementCategory } from '@/core/thumbnail/elementCategory';

type Role = Parameters<Page['getByRole']>[0];
type Point = { x: number; y: number };

const DRAG_STEP_COUNT = 10;
const LIFT_DELAY_SECONDS = 0.1;

/** Operates the browser preview by touch. Controls are named by message id, so that it works in every language. */
export class PreviewDriver {
    constructor(
        readonly page: Page,
        readonly translate: Translate,
    ) {}

    /**
     * Returns the topmost match: sheets and later screens come last in the document.
     * `name` leaves out the description that follows a control's label.
     */
    getByName(role: Role, name: string): Locator {
        return this.page
            .getByRole(role, { name: new RegExp(`^${escapeRegExp(name).replace(/\s+/g, '\\s+')}(, |$)`) })
            .last();
    }

    getControl(role: Role, messageId: MessageId, values?: MessageValues): Locator {
        return this.getByName(role, this.translate(messageId, values));
    }

    async tapButton(messageId: MessageId, values?: MessageValues): Promise<void> {
        await this.getControl('button', messageId, values).tap();
    }

    async tapTab(messageId: MessageId): Promise<void> {
        await this.getControl('tab', messageId).tap();
    }

    /** Taps the row of a mod or an element. */
    async tapRow(name: string): Promise<void> {
        await this.getByName('button', name).tap();
    }

    /** Returns the page position at a fraction of the width and height of `locator`, once a touch can reach it. */
    async getPoint(locator: Locator, xRatio: number, yRatio: number): Promise<Point> {
        await locator.scrollIntoViewIfNeeded();
        await this.page.getByTestId('double-tap-guard').filter({ visible: true }).first().waitFor({ state: 'hidden' });
        const box = await locator.boundingBox();
        if (!box) throw new Error(`locator must be visible, got ${locator.toString()}`);
        return { x: box.x + box.width * xRatio, y: box.y + box.height * yRatio };
    }

    /** Moves one finger along each of `paths` at the same time. */
    async dragFingers(...paths: [start: Point, end: Point][]): Promise<void> {
        const session = await this.page.context().newCDPSession(this.page);
        for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
            const ratio = step / DRAG_STEP_COUNT;
            const touchPoints = paths.map(([start, end], id) => ({
                id,
                x: start.x + (end.x - start.x) * ratio,
                y: start.y + (end.y - start.y) * ratio,
            }));
            await session.send('Input.dispatchTouchEvent', {
                type: step === 0 ? 'touchStart' : 'touchMove',
                touchPoints,
            });
        }
        // A finger that lifts while moving starts a fling, and Chromium discards the tap that stops a fling.
        const timestamp = Date.now() / 1000 + LIFT_DELAY_SECONDS;
        await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
        await session.detach();
    }

    /** Returns the file that `action` hands to the game, shares or saves. */
    async captureDownload(action: () => Promise<void>): Promise<Uint8Array> {
        const [download] = await Promise.all([this.page.waitForEvent('download'), action()]);
        return new Uint8Array(await readFile(await download.path()));
    }

    /** Taps the button `buttonId` and answers the file dialog that it opens with `bytes`. */
    async pickFile(buttonId: MessageId, bytes: Uint8Array): Promise<void> {
        const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tapButton(buttonId)]);
        await fileChooser.setFiles({ name: 'file', mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
    }

    /** From the Create tab. */
    async startNewMod(category: ElementCategory): Promise<void> {
        await this.tapButton(`category.${category}`);
        await this.tapButton('destination.newMod');
    }

    /** From the Create tab to the Mob Editor. */
    async createMob(baseId: MobBaseId): Promise<void> {
        await this.startNewMod('mob');
        await this.tapButton(`mob.${baseId}.name`);
        await this.getControl('tab', 'editorTab.stats').waitFor();
    }

    /** From any tab to the Mod Editor. */
    async openMod(name: string): Promise<void> {
        await this.tapTab('tab.mods');
        await this.tapRow(name);
        await this.getControl('heading', 'mod.elements.title').waitFor();
    }
}
