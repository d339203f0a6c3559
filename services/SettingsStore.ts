/** Small string values by key. A restored phone can lack them, so nothing here is the only copy of a user's work. */
export type SettingsStore = {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
};
