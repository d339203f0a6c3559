export type NetworkMonitor = {
    /** Reads the state that the OS reports; it sends no request. */
    isOffline: () => Promise<boolean>;
};
