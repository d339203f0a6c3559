import { useIntl } from 'react-intl';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Row';
import { colors, radii } from './theme';

type NumberedStepsProps = { steps: string[] };

export function NumberedSteps({ steps }: NumberedStepsProps) {
    const intl = useIntl();

    return (
        <Card style={styles.card}>
            {steps.map((step, index) => (
                <Row key={step} gap={12}>
                    <View style={styles.number}>
                        <AppText variant="smallLabel">{intl.formatNumber(index + 1)}</AppText>
                    </View>
                    <AppText>{step}</AppText>
                </Row>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 12 },
    number: {
        width: 28,
        height: 28,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.primary,
    },
});
