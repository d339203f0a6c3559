import { useState } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useOpenMod } from '@/context/OpenModContext';
import { changeTriggerEvent, SUBJECT_TYPES } from '@/core/mod/mechanic/ruleEdits';
import { TRIGGER_EVENTS, type Trigger } from '@/core/mod/mechanic/ruleSchema';
import type { Reference } from '@/core/mod/reference';
import { useTranslate } from '@/hooks/useTranslate';
import { IconOptionSheet } from '@/sheets/IconOptionSheet';

import { ItemField } from '../fields/ItemField';
import { MobField } from '../fields/MobField';
import { useEditMechanic, type MechanicProps } from '../useEditMechanic';
import { TRIGGER_ICONS } from './ruleIcons';

type TriggerDetailProps = { trigger: Trigger; onChange: (trigger: Trigger) => void };

export function TriggerFields({ mechanic }: MechanicProps<'rule'>) {
    const translate = useTranslate();
    const mod = useOpenMod();
    const { editElement, setFields } = useEditMechanic(mechanic);
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const { event } = mechanic.trigger;

    return (
        <>
            <RowGroup>
                <ListRow
                    title={translate(`trigger.${event}`)}
                    subtitle={translate(`trigger.${event}.description`)}
                    leading={<IconTile {...TRIGGER_ICONS[event]} size={48} />}
                    onPress={() => setIsPickerOpen(true)}
                />
            </RowGroup>
            <TriggerDetail trigger={mechanic.trigger} onChange={(trigger) => setFields({ trigger })} />
            {isPickerOpen && (
                <IconOptionSheet
                    title={translate('rule.pickTrigger')}
                    options={TRIGGER_EVENTS.map((value) => ({
                        ...TRIGGER_ICONS[value],
                        value,
                        label: translate(`trigger.${value}`),
                        description: translate(`trigger.${value}.description`),
                    }))}
                    onSelect={(selectedEvent) => editElement((rule) => changeTriggerEvent(rule, selectedEvent, mod))}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}

function TriggerDetail({ trigger, onChange }: TriggerDetailProps) {
    const translate = useTranslate();
    if (trigger.event === 'playerJoined') {
        return (
            <SwitchRow
                label={translate('trigger.isFirstJoinOnly')}
                description={translate('trigger.isFirstJoinOnly.description')}
                value={trigger.isFirstJoinOnly}
                onChange={(isFirstJoinOnly) => onChange({ ...trigger, isFirstJoinOnly })}
            />
        );
    }

    const subjectType = SUBJECT_TYPES[trigger.event];
    const changeSubject = (subject: Reference) => onChange({ ...trigger, subject });
    if (subjectType === 'mob') {
        return (
            <MobField name="trigger" subtitleId="common.tapToChange" mob={trigger.subject} onChange={changeSubject} />
        );
    }
    return (
        <ItemField
            name="trigger"
            subtitleId="common.tapToChange"
            item={trigger.subject}
            filter={subjectType === 'item' ? 'any' : subjectType}
            onChange={changeSubject}
        />
    );
}
