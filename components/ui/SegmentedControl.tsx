import { StyleSheet } from 'react-native';

import { RadioChips, type RadioChipsProps } from './RadioChips';
import { Row } from './Row';
import { colors, radii } from './theme';

type SegmentedControlProps<Value> = RadioChipsProps<Value> & { label: string };

export function SegmentedControl<Value extends string | number>({
    label,
    ...chipsProps
}: SegmentedControlProps<Value>) {
    return (
        <Row role="radiogroup" aria-label={label} gap={0} style={styles.control}>
            <RadioChips {...chipsProps} />
        </Row>
    );
}

const styles = StyleSheet.create({
    control: { borderRadius: radii.small, backgroundColor: colors.surfaceRaised },
});
