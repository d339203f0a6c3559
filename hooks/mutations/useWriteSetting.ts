import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { queryKeys } from '@/hooks/queries/queryKeys';
import { writeSetting, type Setting } from '@/storage/settings';

/** If the write fails, `useSetting` still returns the new value until the app closes. */
export function useWriteSetting<Value>(setting: Setting<Value>) {
    const { settingsStore } = useServices();
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn(value: Value) {
            queryClient.setQueryData(queryKeys.getSettingKey(setting.key), value);
            return writeSetting(settingsStore, setting, value);
        },
    });
}
