import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Row';
import { colors } from './theme';

type FieldLabelProps = {
    label: string;
    /** A short remark that follows the label, or wraps below it. */
    hint?: string;
    leading?: ReactNode;
    trailing?: ReactNode;
};

export function FieldLabel({ label, hint, leading, trailing }: FieldLabelProps) {
    return (
        <Row>
            {leading}
            <View style={styles.texts}>
                <AppText variant="rowTitle">{label}</AppText>
                {hint !== undefined && (
                    <AppText variant="caption" color={colors.textMuted}>
                        {hint}
                    </AppText>
                )}
            </View>
            {trailing}
        </Row>
    );
}

const styles = StyleSheet.create({
    texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
