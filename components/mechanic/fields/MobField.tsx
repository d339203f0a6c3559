import { FormField } from '@/components/editor/EditorForm';
import { MobRow } from '@/components/editor/MobRow';
import { useOpenMod } from '@/context/OpenModContext';
import { findElement } from '@/core/mod/elementEdits';
import type { Reference } from '@/core/mod/reference';
import type { MessageId } from '@/core/text/message';
import { useTranslate } from '@/hooks/useTranslate';

import { EditElementButton } from './EditElementButton';

type MobFieldProps = {
    name: string;
    subtitleId: MessageId;
    mob: Reference;
    isModOnly?: boolean;
    onChange: (mob: Reference) => void;
};

export function MobField({ name, subtitleId, mob, isModOnly, onChange }: MobFieldProps) {
    const translate = useTranslate();
    const element = findElement(useOpenMod(), mob.id);

    return (
        <FormField name={name}>
            <MobRow
                mob={mob}
                subtitle={translate(subtitleId)}
                isModOnly={isModOnly}
                trailing={element && <EditElementButton element={element} />}
                onChange={onChange}
            />
        </FormField>
    );
}
