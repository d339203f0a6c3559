import { useIntl } from 'react-intl';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { StepButton } from '@/components/ui/StepButton';
import { colors, radii } from '@/components/ui/theme';
import type { NumberRange } from '@/core/mod/numberRange';
import type { Vector3 } from '@/core/model/modelSchema';
import { AXES, replaceComponent } from '@/core/model/vector';
import { useTranslate } from '@/hooks/useTranslate';

import { AXIS_STYLES } from './axisStyles';

type VectorSteppersProps = {
    property: 'size' | 'position' | 'rotation';
    range: NumberRange;
    value: Vector3;
    onChange: (value: Vector3) => void;
};

/** One stepper per axis. Three `StepperField`s, whose values are buttons too, are wider than a phone. */
export function VectorSteppers({ property, range, value, onChange }: VectorSteppersProps) {
    const intl = useIntl();
    const translate = useTranslate();

    return (
        <Row gap={6} style={styles.steppers}>
            {AXES.map((axis) => {
                const { name, color } = AXIS_STYLES[axis];
                const stepProps = {
                    label: translate(`creature.${property}.${name}`),
                    range,
                    // Adding 0 turns −0, which would be formatted with its sign, into 0.
                    value: value[axis] + 0,
                    onChange: (component: number) => onChange(replaceComponent(value, axis, component)),
                };
                return (
                    <View key={name} role="group" aria-label={stepProps.label} style={styles.stepper}>
                        <AppText variant="smallLabel" color={color} numberOfLines={1} isCentered>
                            {stepProps.label}
                        </AppText>
                        <Row gap={0} style={styles.controls}>
                            <StepButton direction="decrease" {...stepProps} />
                            <AppText aria-live="polite" variant="label" isCentered style={styles.value}>
                                {intl.formatNumber(stepProps.value)}
                            </AppText>
                            <StepButton direction="increase" {...stepProps} />
                        </Row>
                    </View>
                );
            })}
        </Row>
    );
}

const styles = StyleSheet.create({
    steppers: { paddingHorizontal: 8 },
    stepper: { flex: 1, gap: 4 },
    controls: { justifyContent: 'space-between', borderRadius: radii.medium, backgroundColor: colors.surfaceRaised },
    // The value overlaps the buttons' padding, so that they keep their full touch size.
    value: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'none' },
});
