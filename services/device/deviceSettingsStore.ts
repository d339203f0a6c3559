import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SettingsStore } from '@/services/SettingsStore';

export const deviceSettingsStore: SettingsStore = {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: (key) => AsyncStorage.removeItem(key),
};
