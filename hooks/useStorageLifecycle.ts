import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import { cleanUpStorage } from '@/storage/cleanUpStorage';

/** Cleans up at start-up, and saves at once whenever the user leaves a screen or the app. */
export function useStorageLifecycle(): void {
    const { fileStore } = useServices();
    const { autosaver } = useStorage();
    const pathname = usePathname();

    useEffect(() => void cleanUpStorage(fileStore, new Date()), [fileStore]);

    useEffect(() => () => void autosaver.flushAll(), [autosaver, pathname]);

    useEffect(() => {
        // Android suspends JavaScript timers in the background, so a scheduled save might never run.
        const subscription = AppState.addEventListener('change', () => void autosaver.flushAll());
        return () => subscription.remove();
    }, [autosaver]);
}
