import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useOpenMod } from '@/context/OpenModContext';
import { useStorage } from '@/context/StorageContext';
import type { PaintTarget } from '@/core/mod/paintTarget';
import type { PaintDocument } from '@/core/paint/editor/PaintDocument';
import { useEditMod } from '@/hooks/mutations/useEditMod';

/** Writes every finished step to the mod. Returns the function that does so, for a texture that has no step yet. */
export function usePaintAutosave(paintDocument: PaintDocument, target: PaintTarget): () => void {
    const { autosaver } = useStorage();
    const editMod = useEditMod(useOpenMod().id);

    function saveTexture(): void {
        editMod((draft, context) => {
            const texture = context.addTexture(paintDocument.getState().bitmap);
            target.createTextureEdit(texture)(draft, context);
        });
    }

    const handleCommit = useEffectEvent(saveTexture);

    useEffect(() => {
        const listenerRemovers = [
            paintDocument.addListener('commit', () => handleCommit()),
            paintDocument.addListener('strokeStart', autosaver.pauseSaving),
            paintDocument.addListener('strokeEnd', autosaver.resumeSaving),
        ];
        const appStateSubscription = AppState.addEventListener('change', () => {
            paintDocument.finishStroke();
            void autosaver.flushAll();
        });
        return () => {
            paintDocument.finishStroke();
            listenerRemovers.forEach((removeListener) => removeListener());
            appStateSubscription.remove();
        };
    }, [paintDocument, autosaver]);

    return saveTexture;
}
