import type { ItemFilter } from '@/components/common/useItemCatalog';
import { FormField } from '@/components/editor/EditorForm';
import { ItemRow } from '@/components/editor/ItemRow';
import { useOpenMod } from '@/context/OpenModContext';
import { findElement } from '@/core/mod/elementEdits';
import type { Reference } from '@/core/mod/reference';
import type { MessageId } from '@/core/text/message';
import { useTranslate } from '@/hooks/useTranslate';

import { EditElementButton } from './EditElementButton';

type ItemFieldProps = {
    name: string;
    subtitleId: MessageId;
    item: Reference;
    filter?: ItemFilter;
    onChange: (item: Reference) => void;
};

export function ItemField({ name, subtitleId, item, filter, onChange }: ItemFieldProps) {
    const translate = useTranslate();
    const element = findElement(useOpenMod(), item.id);

    return (
        <FormField name={name}>
            <ItemRow
                item={item}
                subtitle={translate(subtitleId)}
                filter={filter}
                trailing={element && <EditElementButton element={element} />}
                onChange={onChange}
            />
        </FormField>
    );
}
