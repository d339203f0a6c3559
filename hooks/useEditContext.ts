import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import type { EditContext } from '@/core/mod/modEdit';

import { useTranslate } from './useTranslate';

export function useEditContext(): EditContext {
    const { generateId } = useServices();
    const { addTexture } = useStorage().textureStore;
    const translate = useTranslate();
    return useMemo(() => ({ generateId, addTexture, translate }), [generateId, addTexture, translate]);
}
