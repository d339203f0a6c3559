import { Chip, type Option } from './Chip';

export type RadioChipsProps<Value> = {
    options: Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
};

/** One chip for each option. The parent lays them out and has the role `radiogroup`. */
export function RadioChips<Value extends string | number>({ options, value, onChange }: RadioChipsProps<Value>) {
    return options.map((option) => (
        <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
        />
    ));
}
