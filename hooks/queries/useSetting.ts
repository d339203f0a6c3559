import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { readSetting, type Setting } from '@/storage/settings';

import { queryKeys } from './queryKeys';

/** The stored value of `setting`: undefined while it loads, and null if there is none. */
export function useSetting<Value>(setting: Setting<Value>): Value | null | undefined {
    const { settingsStore } = useServices();
    const { data } = useQuery({
        queryKey: queryKeys.getSettingKey(setting.key),
        queryFn: () => readSetting(settingsStore, setting),
    });
    return data;
}
