import Bomb from 'lucide-react-native/icons/bomb';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Ruler from 'lucide-react-native/icons/ruler';
import Users from 'lucide-react-native/icons/users';

import { EffectCard } from '@/components/editor/EffectCard';
import { MobRow } from '@/components/editor/MobRow';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextCard } from '@/components/ui/TextCard';
import { accentColors } from '@/components/ui/theme';
import {
    EXPLOSION_POWER_RANGE,
    MAX_MESSAGE_LENGTH,
    MESSAGE_CHANNELS,
    PROJECTILE_IDS,
    SOUND_IDS,
    SUMMON_COUNT_RANGE,
    TELEPORT_DIRECTIONS,
    TELEPORT_DISTANCE_BLOCKS_RANGE,
    type Action,
    type ActionOf,
    type ActionType,
} from '@/core/mod/mechanic/ruleSchema';
import { useTranslate } from '@/hooks/useTranslate';

import { IconSlider } from '../fields/IconSlider';
import { BurnTimeSlider } from '../fields/parameterSliders';
import { StackField } from '../fields/StackField';

type ActionFieldsProps<Type extends ActionType = ActionType> = {
    action: ActionOf<Type>;
    onChange: (action: Action) => void;
};

/** The settings of one action, apart from its target. */
export function ActionFields({ action, onChange }: ActionFieldsProps) {
    const translate = useTranslate();

    switch (action.type) {
        case 'effect':
            return <EffectCard effect={action.effect} onChange={(effect) => onChange({ ...action, effect })} />;
        case 'lightning':
            return null;
        case 'explosion':
            return <ExplosionFields action={action} onChange={onChange} />;
        case 'summon':
            return <SummonFields action={action} onChange={onChange} />;
        case 'give':
            return (
                <StackField
                    subtitleId="common.tapToChange"
                    stack={action.stack}
                    onChange={(stack) => onChange({ ...action, stack })}
                />
            );
        case 'message':
            return <MessageFields action={action} onChange={onChange} />;
        case 'sound':
            return (
                <ChoiceField
                    label={translate('action.sound.label')}
                    options={SOUND_IDS.map((value) => ({ value, label: translate(`action.sound.${value}`) }))}
                    value={action.soundId}
                    onSelect={(soundId) => onChange({ ...action, soundId })}
                />
            );
        case 'projectile':
            return (
                <ChoiceField
                    label={translate('action.projectile.label')}
                    options={PROJECTILE_IDS.map((value) => ({ value, label: translate(`action.projectile.${value}`) }))}
                    value={action.projectileId}
                    onSelect={(projectileId) => onChange({ ...action, projectileId })}
                />
            );
        case 'teleport':
            return <TeleportFields action={action} onChange={onChange} />;
        case 'ignite':
            return (
                <BurnTimeSlider
                    value={action.burnSeconds}
                    onChange={(burnSeconds) => onChange({ ...action, burnSeconds })}
                />
            );
    }
}

function ExplosionFields({ action, onChange }: ActionFieldsProps<'explosion'>) {
    const translate = useTranslate();

    return (
        <>
            <IconSlider
                labelId="action.explosion.power"
                icon={Bomb}
                color={accentColors.red}
                range={EXPLOSION_POWER_RANGE}
                value={action.power}
                onChange={(power) => onChange({ ...action, power })}
            />
            <SwitchRow
                label={translate('explosion.breaksBlocks')}
                description={translate('explosion.breaksBlocks.description')}
                icon={BrickWall}
                iconColor={accentColors.orange}
                value={action.breaksBlocks}
                onChange={(breaksBlocks) => onChange({ ...action, breaksBlocks })}
            />
        </>
    );
}

function SummonFields({ action, onChange }: ActionFieldsProps<'summon'>) {
    const translate = useTranslate();

    return (
        <>
            <MobRow
                mob={action.mob}
                subtitle={translate('common.tapToChange')}
                onChange={(mob) => onChange({ ...action, mob })}
            />
            <IconSlider
                labelId="mechanic.count"
                icon={Users}
                color={accentColors.green}
                range={SUMMON_COUNT_RANGE}
                value={action.count}
                onChange={(count) => onChange({ ...action, count })}
            />
        </>
    );
}

function MessageFields({ action, onChange }: ActionFieldsProps<'message'>) {
    const translate = useTranslate();

    return (
        <>
            <TextCard
                label={translate('action.message.text')}
                value={action.text}
                maxLength={MAX_MESSAGE_LENGTH}
                onChange={(text) => onChange({ ...action, text })}
            />
            <ChoiceField
                label={translate('action.message.channel')}
                options={MESSAGE_CHANNELS.map((value) => ({ value, label: translate(`action.message.${value}`) }))}
                value={action.channel}
                onSelect={(channel) => onChange({ ...action, channel })}
            />
        </>
    );
}

function TeleportFields({ action, onChange }: ActionFieldsProps<'teleport'>) {
    const translate = useTranslate();

    return (
        <>
            <ChoiceField
                label={translate('action.teleport.direction')}
                options={TELEPORT_DIRECTIONS.map((value) => ({ value, label: translate(`action.teleport.${value}`) }))}
                value={action.direction}
                onSelect={(direction) => onChange({ ...action, direction })}
            />
            <IconSlider
                labelId="action.teleport.distance"
                valueId="mechanic.blocks"
                icon={Ruler}
                color={accentColors.blue}
                range={TELEPORT_DISTANCE_BLOCKS_RANGE}
                value={action.distanceBlocks}
                onChange={(distanceBlocks) => onChange({ ...action, distanceBlocks })}
            />
        </>
    );
}
