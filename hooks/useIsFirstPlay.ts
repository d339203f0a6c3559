import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect } from 'react';

import type { Mod } from '@/core/mod/modSchema';
import { getFirstPlayedVersionSetting } from '@/storage/settings';

import { useWriteSetting } from './mutations/useWriteSetting';
import { useSetting } from './queries/useSetting';

/**
 * Records that the game has received `mod`, and returns whether this version is the first that it received; undefined
 * while that loads. The version alone does not tell, because sharing and a failed export also raise it.
 */
export function useIsFirstPlay({ id, version }: Mod): boolean | undefined {
    const setting = getFirstPlayedVersionSetting(id);
    const firstVersion = useSetting(setting);
    const { mutate: writeFirstVersion } = useWriteSetting(setting);

    useEffect(() => {
        if (firstVersion === null) writeFirstVersion(version);
    }, [firstVersion, version, writeFirstVersion]);

    if (firstVersion === undefined) return undefined;
    return firstVersion === null || isEqual(firstVersion, version);
}
