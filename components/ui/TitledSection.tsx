import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

type TitledSectionProps = PropsWithChildren<{ title: string }>;

export function TitledSection({ title, children }: TitledSectionProps) {
    return (
        <View style={styles.section}>
            <AppText role="heading" variant="sectionTitle" style={styles.title}>
                {title}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { paddingTop: 4, gap: 8 },
    title: { paddingHorizontal: 8 },
});
