import { shareAsync } from 'expo-sharing';

import { deviceFileSharer } from '@/services/device/deviceFileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares the file URI as application/octet-stream', async () => {
    await deviceFileSharer.shareFile('cache/exports/a.mcaddon');

    expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/exports/a.mcaddon', {
        mimeType: 'application/octet-stream',
    });
});

it('rejects when the share sheet fails', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Failed to share the file'));

    await expect(deviceFileSharer.shareFile('cache/exports/a.mcaddon')).rejects.toThrow('Failed to share the file');
});
