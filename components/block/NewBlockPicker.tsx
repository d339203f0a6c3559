import { NewElementPicker } from '@/components/editor/NewElementPicker';
import { useOpenNewElement } from '@/components/editor/useOpenNewElement';
import { createBlock } from '@/core/mod/block/blockEdits';
import { useTranslate } from '@/hooks/useTranslate';

import { createBlockCatalog } from './createBlockCatalog';

type NewBlockPickerProps = { modId?: string };

export function NewBlockPicker({ modId }: NewBlockPickerProps) {
    const translate = useTranslate();
    const openNewElement = useOpenNewElement(modId);

    return (
        <NewElementPicker
            title={translate('category.block')}
            catalog={createBlockCatalog(translate)}
            onSelect={(spriteId) => openNewElement((context) => [createBlock(spriteId, context)])}
        />
    );
}
