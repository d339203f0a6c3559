import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Chip, type Option } from './Chip';
import { FieldLabel } from './FieldLabel';

type ChoiceFieldProps<Value> = {
    label: string;
    hint?: string;
    options: Option<Value>[];
    /** An array makes the chips checkboxes instead of radio buttons. */
    value: Value | Value[];
    onSelect: (value: Value) => void;
};

export function ChoiceField<Value extends string | number>({
    label,
    hint,
    options,
    value,
    onSelect,
}: ChoiceFieldProps<Value>) {
    const allowsMultiple = Array.isArray(value);

    return (
        <Card>
            <FieldLabel label={label} hint={hint} />
            <View role={allowsMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.options}>
                {options.map((option) => (
                    <Chip
                        key={option.value}
                        isFlexible
                        role={allowsMultiple ? 'checkbox' : 'radio'}
                        label={option.label}
                        icon={option.icon}
                        isSelected={allowsMultiple ? value.includes(option.value) : option.value === value}
                        onPress={() => onSelect(option.value)}
                    />
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
