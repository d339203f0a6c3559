import { getNetworkStateAsync } from 'expo-network';

import { deviceNetworkMonitor } from '@/services/device/deviceNetworkMonitor';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

it.each([
    [false, { isConnected: true, isInternetReachable: true }],
    [true, { isConnected: true, isInternetReachable: false }],
    [true, { isConnected: false, isInternetReachable: false }],
    [false, {}],
])('reports isOffline as %p for the network state %j', async (expected, networkState) => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue(networkState);

    expect(await deviceNetworkMonitor.isOffline()).toBe(expected);
});
