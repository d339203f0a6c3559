import { ChoiceField } from '@/components/ui/ChoiceField';
import { resolveActionTarget } from '@/core/mod/mechanic/actionTargets';
import {
    ACTION_TARGETS,
    PLAYER_TARGETS,
    type Action,
    type ActionTarget,
    type Trigger,
} from '@/core/mod/mechanic/ruleSchema';
import { useTranslate } from '@/hooks/useTranslate';

type TargetFieldProps = {
    action: Extract<Action, { target: ActionTarget }>;
    trigger: Trigger;
    onChange: (action: Action) => void;
};

/** Offers the targets that suit both the action and the trigger. */
export function TargetField({ action, trigger, onChange }: TargetFieldProps) {
    const translate = useTranslate();

    function createOption<Target extends ActionTarget>(value: Target) {
        return { value, label: translate(`action.target.${value}`) };
    }

    if (action.type === 'give' || action.type === 'message') {
        return (
            <ChoiceField
                label={translate('action.target')}
                options={PLAYER_TARGETS.map(createOption)}
                value={action.target}
                onSelect={(target) => onChange({ ...action, target })}
            />
        );
    }
    return (
        <ChoiceField
            label={translate('action.target')}
            options={ACTION_TARGETS.filter((target) => resolveActionTarget(target, trigger) === target).map(
                createOption,
            )}
            value={resolveActionTarget(action.target, trigger)}
            onSelect={(target) => onChange({ ...action, target })}
        />
    );
}
