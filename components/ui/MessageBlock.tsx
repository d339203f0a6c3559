import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinSpokenTexts, useAnnouncement } from './announcements';
import { AppText } from './AppText';
import { colors } from './theme';

type MessageBlockProps = { illustration: ReactNode; title: string; description?: string };

const MAX_LINE_WIDTH = 480;

export function MessageBlock({ illustration, title, description }: MessageBlockProps) {
    useAnnouncement(joinSpokenTexts(title, description));

    return (
        <View style={styles.block}>
            {illustration}
            <AppText role="heading" variant="title" isCentered>
                {title}
            </AppText>
            {description !== undefined && (
                <AppText color={colors.textMuted} isCentered>
                    {description}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    block: { width: '100%', maxWidth: MAX_LINE_WIDTH, alignSelf: 'center', gap: 8 },
});
