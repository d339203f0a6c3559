import { canOpenURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';

import { iosGameLauncher } from '@/services/device/iosGameLauncher';

jest.mock('expo-linking', () => ({ canOpenURL: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => jest.resetAllMocks());

describe('isGameInstalled', () => {
    it('queries the scheme of the game', async () => {
        await iosGameLauncher.isGameInstalled();

        expect(canOpenURL).toHaveBeenCalledWith('minecraft://');
    });

    it.each([true, false])('returns the result %p of the scheme query', async (canOpen) => {
        jest.mocked(canOpenURL).mockResolvedValue(canOpen);

        expect(await iosGameLauncher.isGameInstalled()).toBe(canOpen);
    });
});

describe('openFile', () => {
    it('shows the share sheet with the file URI', async () => {
        await iosGameLauncher.openFile('cache/exports/a.mcaddon');

        expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/exports/a.mcaddon');
    });

    it('rejects when the share sheet fails', async () => {
        jest.mocked(shareAsync).mockRejectedValue(new Error('no view controller'));

        await expect(iosGameLauncher.openFile('cache/exports/a.mcaddon')).rejects.toThrow('no view controller');
    });
});
