import { getNetworkStateAsync } from 'expo-network';

import type { NetworkMonitor } from '@/services/NetworkMonitor';

export const deviceNetworkMonitor: NetworkMonitor = {
    async isOffline() {
        const { isInternetReachable } = await getNetworkStateAsync();
        return isInternetReachable === false;
    },
};
