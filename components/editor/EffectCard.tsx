import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SliderField } from '@/components/ui/SliderField';
import { accentColors } from '@/components/ui/theme';
import {
    EFFECT_DURATION_SECONDS_RANGE,
    EFFECT_LEVEL_RANGE,
    isInstantEffect,
    type Effect,
} from '@/core/mod/effectSchema';
import { useTranslate } from '@/hooks/useTranslate';

import { EffectRow } from './EffectRow';

type EffectCardProps = {
    effect: Effect;
    /** What the effect is for. Defaults to what it does. */
    subtitle?: string;
    trailing?: ReactNode;
    onChange: (effect: Effect) => void;
};

/** Edits an effect with its duration and level. */
export function EffectCard({ effect, subtitle, trailing, onChange }: EffectCardProps) {
    const translate = useTranslate();

    return (
        <Card style={styles.card}>
            <EffectRow
                effectId={effect.effectId}
                subtitle={subtitle}
                trailing={trailing}
                onChange={(effectId) => onChange({ ...effect, effectId })}
            />
            {!isInstantEffect(effect.effectId) && (
                <SliderField
                    label={translate('effectField.duration')}
                    leading={<Icon source={Timer} color={accentColors.blue} />}
                    color={accentColors.blue}
                    range={EFFECT_DURATION_SECONDS_RANGE}
                    curveExponent={2.5}
                    value={effect.durationSeconds}
                    formatValue={(count) => translate('effectField.duration.value', { count })}
                    onChange={(durationSeconds) => onChange({ ...effect, durationSeconds })}
                />
            )}
            <SliderField
                label={translate('effectField.level')}
                leading={<Icon source={ChevronsUp} color={accentColors.purple} />}
                color={accentColors.purple}
                range={EFFECT_LEVEL_RANGE}
                value={effect.level}
                formatValue={(level) => translate('effectField.level.value', { level })}
                describeValue={(level) => translate('effectField.level.comparison', { level })}
                onChange={(level) => onChange({ ...effect, level })}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: 0, gap: 0 },
});
