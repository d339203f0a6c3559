import { AddItemButton } from '@/components/editor/AddItemButton';
import { FormField } from '@/components/editor/EditorForm';
import { Notice } from '@/components/ui/Notice';
import { TextCard } from '@/components/ui/TextCard';
import { useOpenMod } from '@/context/OpenModContext';
import { getItemName } from '@/core/mod/item/getItemName';
import { MAX_KIT_STACK_COUNT } from '@/core/mod/mechanic/mechanicSchema';
import { MAX_MESSAGE_LENGTH } from '@/core/mod/mechanic/ruleSchema';
import { useTranslate } from '@/hooks/useTranslate';

import { StackField } from '../fields/StackField';
import { useEditMechanic, type MechanicProps } from '../useEditMechanic';
import { useRemoveEntry } from '../useRemoveEntry';

export function StarterKitFields({ mechanic }: MechanicProps<'starterKit'>) {
    const translate = useTranslate();
    const mod = useOpenMod();
    const { setFields } = useEditMechanic(mechanic);
    const { stacks } = mechanic;
    const removeStack = useRemoveEntry(mechanic, (kit) => kit.stacks, MAX_KIT_STACK_COUNT);

    return (
        <>
            {stacks.map((stack, index) => (
                <FormField key={index} name={`stacks.${index}`}>
                    <StackField
                        subtitleId="common.tapToChange"
                        stack={stack}
                        onChange={(changedStack) => setFields({ stacks: stacks.with(index, changedStack) })}
                        onRemove={() => removeStack(index, getItemName(stack.item, mod, translate))}
                    />
                </FormField>
            ))}
            <FormField name="stacks">
                {stacks.length < MAX_KIT_STACK_COUNT ? (
                    <AddItemButton
                        labelId="mechanic.starterKit.addStack"
                        onSelect={(item) => setFields({ stacks: [...stacks, { item, count: 1 }] })}
                    />
                ) : (
                    <Notice tone="info" text={translate('mechanic.starterKit.limit', { max: MAX_KIT_STACK_COUNT })} />
                )}
            </FormField>
            <TextCard
                isMultiline
                label={translate('mechanic.starterKit.greeting')}
                value={mechanic.greeting}
                maxLength={MAX_MESSAGE_LENGTH}
                onChange={(greeting) => setFields({ greeting })}
            />
        </>
    );
}
