import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { INTERFACE_IMAGES } from '@/assets/generated/interfaceImages';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { SquareImage } from '@/components/ui/SquareImage';
import { colors, layout, radii } from '@/components/ui/theme';
import { useTranslate } from '@/hooks/useTranslate';

import { navigateBack } from './navigation';

type AppHeaderProps = {
    title: string;
    /** An `IconButton` at the right end. */
    action?: ReactNode;
};

export function AppHeader({ title, action }: AppHeaderProps) {
    const translate = useTranslate();

    return (
        <Row gap={0} style={styles.header}>
            <IconButton label={translate('common.back')} icon={ArrowLeft} onPress={navigateBack} />
            <AppText role="heading" variant="headerTitle" numberOfLines={1} isCentered style={styles.title}>
                {title}
            </AppText>
            <View style={styles.action}>{action}</View>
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
    action: { minWidth: layout.minTouchSize },
});
