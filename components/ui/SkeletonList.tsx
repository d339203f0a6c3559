import { range } from 'es-toolkit/math/range';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '@/hooks/useTranslate';

import { Card } from './Card';
import { colors, layout, radii } from './theme';

const ROW_COUNT = 4;

export function SkeletonList() {
    const translate = useTranslate();

    return (
        <View accessible role="progressbar" aria-label={translate('common.loading')} style={styles.list}>
            {range(ROW_COUNT).map((index) => (
                <Card key={index} style={[styles.row, { opacity: 1 - index / ROW_COUNT }]}>
                    <View style={[styles.placeholder, styles.thumbnail]} />
                    <View style={[styles.placeholder, styles.line]} />
                </Card>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { padding: layout.screenInset, gap: 8 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    placeholder: { borderRadius: radii.small, backgroundColor: colors.surfaceRaised },
    thumbnail: { width: 72, height: 72 },
    line: { width: '50%', height: 20 },
});
