import { useIntl } from 'react-intl';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

// Below this width, a value such as −135 does not fit between the buttons and is shown beside its label.
const MIN_INLINE_VALUE_WINDOW_WIDTH = 350;

/** One stepper per axis. Three `StepperField`s, whose values are buttons too, are wider than a phone. */
export function VectorSteppers({ property, range, value, onChange }: VectorSteppersProps) {
    const intl = useIntl();
    const translate = useTranslate();
    const { width, fontScale } = useWindowDimensions();
    const isValueInline = width / fontScale >= MIN_INLINE_VALUE_WINDOW_WIDTH;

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
                const valueText = intl.formatNumber(stepProps.value);
                return (
                    <View key={name} role="group" aria-label={stepProps.label} style={styles.stepper}>
                        <Row gap={4} style={styles.header}>
                            <AppText
                                variant={isValueInline ? 'smallLabel' : 'iconLabel'}
                                color={color}
                                numberOfLines={1}
                                adjustsFontSizeToFit
                            >
                                {stepProps.label}
                            </AppText>
                            {!isValueInline && (
                                <AppText variant="smallLabel" style={styles.headerValue}>
                                    {valueText}
                                </AppText>
                            )}
                        </Row>
                        <Row gap={0} style={styles.controls}>
                            <StepButton direction="decrease" {...stepProps} />
                            {isValueInline && (
                                <AppText variant="label" isCentered style={styles.inlineValue}>
                                    {valueText}
                                </AppText>
                            )}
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
    header: { justifyContent: 'center' },
    headerValue: { flexShrink: 0 },
    controls: { justifyContent: 'space-between', borderRadius: radii.medium, backgroundColor: colors.surfaceRaised },
    // The value overlaps the buttons' padding, so that they keep their full touch size.
    inlineValue: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'none' },
});
