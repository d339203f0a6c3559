import { router } from 'expo-router';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { getExampleRoute } from '@/components/shell/navigation';
import { AppText } from '@/components/ui/AppText';
import { colors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { ExampleId } from '@/core/catalog/examples/exampleIds';
import { useTranslate } from '@/hooks/useTranslate';

import { ExampleCover } from './ExampleCover';

type ExampleCardProps = { exampleId: ExampleId; hasDescription?: boolean; style: StyleProp<ViewStyle> };

export function ExampleCard({ exampleId, hasDescription, style }: ExampleCardProps) {
    const translate = useTranslate();
    const name = translate(`example.${exampleId}.name`);
    const description = translate(`example.${exampleId}.description`);

    return (
        <Touchable
            label={name}
            description={description}
            onPress={() => router.navigate(getExampleRoute(exampleId))}
            style={style}
        >
            <ExampleCover exampleId={exampleId} style={styles.cover} />
            <AppText variant="label">{name}</AppText>
            {hasDescription && (
                <AppText variant="caption" color={colors.textMuted}>
                    {description}
                </AppText>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    cover: { aspectRatio: 3 / 2, marginBottom: 6 },
});
