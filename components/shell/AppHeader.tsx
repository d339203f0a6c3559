import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { INTERFACE_IMAGES } from '@/assets/generated/interfaceImages';
import { AppText } from '@/components/ui/AppText';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { SquareImage } from '@/components/ui/SquareImage';
import { colors, layout, radii } from '@/components/ui/theme';
import { useFittingFontSize } from '@/components/ui/useFittingFontSize';
import { estimateTextWidthEm } from '@/core/text/estimateTextWidth';
import { useTranslate } from '@/hooks/useTranslate';

import { navigateBack } from './navigation';

type AppHeaderProps = {
    title: string;
    /** An `IconButton` at the right end. */
    action?: ReactNode;
};

/** A title that does not fit one line at this size wraps. */
const MIN_TITLE_FONT_SIZE = 14;

export function AppHeader({ title, action }: AppHeaderProps) {
    const translate = useTranslate();
    const { fontSize, handleLayout } = useFittingFontSize('headerTitle', estimateTextWidthEm(title));

    return (
        <Row gap={0} style={styles.header}>
            <IconButton label={translate('common.back')} icon={ArrowLeft} onPress={navigateBack} />
            <AppText
                role="heading"
                variant="headerTitle"
                numberOfLines={2}
                isCentered
                onLayout={handleLayout}
                style={[styles.title, fontSize < MIN_TITLE_FONT_SIZE ? styles.wrappedTitle : { fontSize }]}
            >
                {title}
            </AppText>
            <View style={styles.action}>{action}</View>
            <DoubleTapGuard />
        </Row>
    );
}

/** The header of the tabs: the logo and the app's name. */
export function BrandHeader() {
    const translate = useTranslate();

    return (
        <Row style={styles.header}>
            <SquareImage source={INTERFACE_IMAGES.logo} size={26} />
            <AppText variant="title">{translate('app.name')}</AppText>
        </Row>
    );
}

const styles = StyleSheet.create({
    header: {
        height: layout.headerHeight,
        marginHorizontal: layout.screenInset,
        paddingHorizontal: 4,
        justifyContent: 'center',
        borderRadius: radii.medium,
        backgroundColor: colors.primary,
    },
    title: { flex: 1 },
    wrappedTitle: { fontSize: MIN_TITLE_FONT_SIZE, lineHeight: 19 },
    action: { minWidth: layout.minTouchSize },
});
