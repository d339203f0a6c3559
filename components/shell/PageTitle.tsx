import { StyleSheet, View } from 'react-native';

import { joinSpokenTexts, useAnnouncement } from '@/components/ui/announcements';
import { AppText } from '@/components/ui/AppText';
import { colors } from '@/components/ui/theme';

type PageTitleProps = { title: string; description?: string; descriptionColor?: string };

/** The usual content of a screen's tinted band. */
export function PageTitle({ title, description, descriptionColor = colors.textOnTint }: PageTitleProps) {
    useAnnouncement(joinSpokenTexts(title, description), { skipsInitialText: true });

    return (
        <View style={styles.container}>
            <AppText role="heading" variant="pageTitle">
                {title}
            </AppText>
            {description !== undefined && <AppText color={descriptionColor}>{description}</AppText>}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { paddingHorizontal: 16, paddingTop: 20, paddingBottom: 16, gap: 2 },
});
