import { TextCard } from '@/components/ui/TextCard';
import { MAX_NAME_LENGTH } from '@/core/mod/elementBaseSchema';
import { useTranslate } from '@/hooks/useTranslate';

import { FormField } from './EditorForm';

type NameFieldProps = { value: string; onChange: (displayName: string) => void };

export function NameField({ value, onChange }: NameFieldProps) {
    const translate = useTranslate();

    return (
        <FormField name="displayName">
            <TextCard
                isRequired
                label={translate('common.name')}
                value={value}
                maxLength={MAX_NAME_LENGTH}
                onChange={onChange}
            />
        </FormField>
    );
}
