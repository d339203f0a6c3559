import type { MessageId } from '@/core/text/message';

import type { PreviewDriver } from './PreviewDriver';

/** Taps the button `buttonId` of the Restore screen and answers its file dialog with `bytes`. */
export async function pickBackupFile(
    driver: PreviewDriver,
    bytes: Uint8Array,
    buttonId: MessageId = 'restore.pick',
): Promise<void> {
    const [fileChooser] = await Promise.all([driver.page.waitForEvent('filechooser'), driver.tapButton(buttonId)]);
    await fileChooser.setFiles({
        name: 'renamed copy (1).bin',
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(bytes),
    });
}
