import { FormField } from '@/components/editor/EditorForm';
import { MobRow } from '@/components/editor/MobRow';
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
    const trailing = mob.source === 'mod' ? <EditElementButton reference={mob} /> : undefined;

    return (
        <FormField name={name}>
            <MobRow
                mob={mob}
                subtitle={translate(subtitleId)}
                isModOnly={isModOnly}
                trailing={trailing}
                onChange={onChange}
            />
        </FormField>
    );
}
