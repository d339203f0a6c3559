import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceSettingsStore } from '@/services/device/deviceSettingsStore';

afterEach(() => AsyncStorage.clear());

it('writes a value to AsyncStorage', async () => {
    await deviceSettingsStore.setItem('locale', 'ja');

    expect(await AsyncStorage.getItem('locale')).toBe('ja');
});

it('reads a value from AsyncStorage', async () => {
    await AsyncStorage.setItem('locale', 'ja');

    expect(await deviceSettingsStore.getItem('locale')).toBe('ja');
});

it('returns null for a missing key', async () => {
    expect(await deviceSettingsStore.getItem('locale')).toBeNull();
});

it('removes a value from AsyncStorage', async () => {
    await AsyncStorage.setItem('locale', 'ja');

    await deviceSettingsStore.removeItem('locale');

    expect(await AsyncStorage.getItem('locale')).toBeNull();
});
