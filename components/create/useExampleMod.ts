import { useState } from 'react';

import { showToast } from '@/components/ui/toasts';
import { createModFromExample } from '@/core/catalog/examples/createModFromExample';
import type { ExampleId } from '@/core/catalog/examples/exampleIds';
import type { Mod } from '@/core/mod/modSchema';
import { useModDrafts } from '@/hooks/mutations/useModDrafts';
import { useEditContext } from '@/hooks/useEditContext';
import { useUniqueModName } from '@/hooks/useUniqueModName';

type ExampleMod = {
    /** Exists only in memory until `saveCopy` is called. */
    mod: Mod;
    /** Adds `mod` to the user's mods, unless it is already there. */
    saveCopy: () => void;
};

export function useExampleMod(exampleId: ExampleId): ExampleMod {
    const context = useEditContext();
    const { findDraft, setDraft } = useModDrafts();
    const createUniqueModName = useUniqueModName();
    const [mod] = useState(() => createModFromExample(exampleId, new Date(), context));

    function saveCopy(): void {
        if (findDraft(mod.id)) return;
        const name = createUniqueModName(mod.name);
        setDraft({ ...mod, name });
        showToast(context.translate('example.copied', { name }));
    }

    return { mod, saveCopy };
}
