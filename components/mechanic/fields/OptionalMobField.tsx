import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { FormField } from '@/components/editor/EditorForm';
import { MobRow } from '@/components/editor/MobRow';
import { RemoveButton } from '@/components/editor/RemoveButton';
import { Button } from '@/components/ui/Button';
import { useOpenMod } from '@/context/OpenModContext';
import { getMobName } from '@/core/mod/mob/mobReference';
import type { Reference } from '@/core/mod/reference';
import type { MessageId } from '@/core/text/message';
import { useTranslate } from '@/hooks/useTranslate';
import { MobPickerSheet } from '@/sheets/MobPickerSheet';

type OptionalMobFieldProps = {
    name: string;
    subtitleId: MessageId;
    /** Labels the button that is shown while `mob` is null. */
    addLabelId: MessageId;
    mob: Reference | null;
    onChange: (mob: Reference | null) => void;
};

export function OptionalMobField({ name, subtitleId, addLabelId, mob, onChange }: OptionalMobFieldProps) {
    const translate = useTranslate();
    const mod = useOpenMod();
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    return (
        <FormField name={name}>
            {mob ? (
                <MobRow
                    mob={mob}
                    subtitle={translate(subtitleId)}
                    trailing={<RemoveButton name={getMobName(mob, mod, translate)} onPress={() => onChange(null)} />}
                    onChange={onChange}
                />
            ) : (
                <Button label={translate(addLabelId)} icon={Plus} onPress={() => setIsPickerOpen(true)} />
            )}
            {isPickerOpen && (
                <MobPickerSheet
                    title={translate('mobPicker.pickMob')}
                    onSelect={onChange}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </FormField>
    );
}
