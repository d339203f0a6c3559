import { AddMobButton } from '@/components/editor/AddMobButton';
import { FormField } from '@/components/editor/EditorForm';
import { MobRow } from '@/components/editor/MobRow';
import { RemoveButton } from '@/components/editor/RemoveButton';
import { useOpenMod } from '@/context/OpenModContext';
import { getMobName } from '@/core/mod/mob/mobReference';
import type { Reference } from '@/core/mod/reference';
import type { MessageId } from '@/core/text/message';
import { useTranslate } from '@/hooks/useTranslate';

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
                <AddMobButton labelId={addLabelId} onSelect={onChange} />
            )}
        </FormField>
    );
}
