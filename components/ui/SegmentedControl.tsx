import { StyleSheet } from 'react-native';

import { Chip, type Option } from './Chip';
import { Row } from './Row';
import { colors, radii } from './theme';

type SegmentedControlProps<Value> = {
    label: string;
    options: Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
    label,
    options,
    value,
    onChange,
}: SegmentedControlProps<Value>) {
    return (
        <Row role="radiogroup" aria-label={label} gap={0} style={styles.control}>
            {options.map((option) => (
                <Chip
                    key={option.value}
                    role="radio"
                    label={option.label}
                    icon={option.icon}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    control: { borderRadius: radii.small, backgroundColor: colors.surfaceRaised },
});
