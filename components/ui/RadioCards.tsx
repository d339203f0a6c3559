import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { FittedText } from './FittedText';
import { Icon, type IconSource } from './Icon';
import { Row } from './Row';
import { colors, radii } from './theme';
import { Touchable } from './Touchable';

type RadioCardsProps<Value> = {
    label: string;
    options: { value: Value; label: string; description: string; icon: IconSource; iconColor: string }[];
    value: Value;
    onChange: (value: Value) => void;
};

/** Exclusive choices in two columns, each with a line that explains it. */
export function RadioCards<Value extends string>({ label, options, value, onChange }: RadioCardsProps<Value>) {
    return (
        <View role="radiogroup" aria-label={label} style={styles.grid}>
            {options.map((option) => (
                <Touchable
                    key={option.value}
                    role="radio"
                    label={option.label}
                    description={option.description}
                    aria-checked={option.value === value}
                    onPress={() => onChange(option.value)}
                    style={[styles.card, option.value === value && styles.selected]}
                >
                    <Row>
                        <Icon source={option.icon} size={20} color={option.iconColor} />
                        <View style={styles.label}>
                            <FittedText variant="label">{option.label}</FittedText>
                        </View>
                    </Row>
                    <AppText variant="caption" color={option.value === value ? colors.textOnTint : colors.textMuted}>
                        {option.description}
                    </AppText>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    card: {
        flexBasis: '40%',
        flexGrow: 1,
        padding: 10,
        gap: 4,
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: radii.medium,
        backgroundColor: colors.surface,
    },
    label: { flex: 1 },
    selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
