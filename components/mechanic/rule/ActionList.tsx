import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { FormField } from '@/components/editor/EditorForm';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { createAction } from '@/core/mod/mechanic/ruleEdits';
import { ACTION_TYPES, MAX_ACTION_COUNT, type Action, type Trigger } from '@/core/mod/mechanic/ruleSchema';
import { useTranslate } from '@/hooks/useTranslate';
import { IconOptionSheet } from '@/sheets/IconOptionSheet';

import { ActionFields } from './ActionFields';
import { ACTION_ICONS } from './ruleIcons';
import { TargetField } from './TargetField';
import { RemovableCard } from '../fields/RemovableCard';
import { useEditMechanic, type MechanicProps } from '../useEditMechanic';
import { useRemoveEntry } from '../useRemoveEntry';

type ActionCardProps = { action: Action; trigger: Trigger; onChange: (action: Action) => void; onRemove: () => void };

export function ActionList({ mechanic }: MechanicProps<'rule'>) {
    const { actions, trigger } = mechanic;
    const translate = useTranslate();
    const { setFields } = useEditMechanic(mechanic);
    const removeAction = useRemoveEntry(mechanic, (rule) => rule.actions, MAX_ACTION_COUNT);
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    return (
        <>
            {actions.map((action, index) => (
                <FormField key={index} name={`actions.${index}`}>
                    <ActionCard
                        action={action}
                        trigger={trigger}
                        onChange={(changedAction) => setFields({ actions: actions.with(index, changedAction) })}
                        onRemove={() => removeAction(index, translate(`action.${action.type}`))}
                    />
                </FormField>
            ))}
            <FormField name="actions">
                {actions.length < MAX_ACTION_COUNT ? (
                    <Button label={translate('rule.addAction')} icon={Plus} onPress={() => setIsPickerOpen(true)} />
                ) : (
                    <Notice tone="info" text={translate('rule.actionLimit', { max: MAX_ACTION_COUNT })} />
                )}
            </FormField>
            {isPickerOpen && (
                <IconOptionSheet
                    title={translate('rule.pickAction')}
                    options={ACTION_TYPES.map((value) => ({
                        ...ACTION_ICONS[value],
                        value,
                        label: translate(`action.${value}`),
                        description: translate(`action.${value}.description`),
                    }))}
                    onSelect={(type) => setFields({ actions: [...actions, createAction(type, translate)] })}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}

function ActionCard({ action, trigger, onChange, onRemove }: ActionCardProps) {
    const translate = useTranslate();

    return (
        <RemovableCard
            {...ACTION_ICONS[action.type]}
            title={translate(`action.${action.type}`)}
            subtitle={translate(`action.${action.type}.description`)}
            onRemove={onRemove}
        >
            <ActionFields action={action} onChange={onChange} />
            {'target' in action && <TargetField action={action} trigger={trigger} onChange={onChange} />}
        </RemovableCard>
    );
}
