import { router } from 'expo-router';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { ModIcon } from '@/components/common/ModIcon';
import { getPaintRoute } from '@/components/shell/navigation';
import { joinSpokenTexts } from '@/components/ui/announcements';
import { AppText } from '@/components/ui/AppText';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { colors, layout, radii } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenMod } from '@/context/OpenModContext';
import { formatVersion } from '@/core/mod/version';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';
import { summarizeMod } from '@/storage/modIndex';

import { StatusBadge } from './StatusBadge';

/** The band of the Mod Editor: icon, name, description, status and version. */
export function ModDetails({ onEdit }: { onEdit: () => void }) {
    const translate = useTranslate();
    const mod = useOpenMod();
    const { isShort, isWide } = useWindowSizeClass();
    const tallIconSize = isWide ? 128 : 96;
    const description = mod.description || translate('mod.description.placeholder');

    return (
        <Row gap={16} style={[styles.details, isShort && styles.shortDetails]}>
            <Touchable label={translate('paint.modIcon')} onPress={() => router.navigate(getPaintRoute(mod.id))}>
                <ModIcon summary={summarizeMod(mod)} size={isShort ? 64 : tallIconSize} />
                <View style={styles.paintBadge}>
                    <Icon source={Paintbrush} size={16} />
                </View>
            </Touchable>
            <View style={styles.texts}>
                <Touchable
                    label={translate('mod.details.edit', { name: joinSpokenTexts(mod.name, description) })}
                    onPress={onEdit}
                    style={styles.editArea}
                >
                    <Row>
                        <AppText variant={isWide ? 'pageTitle' : 'sectionTitle'} numberOfLines={3}>
                            {mod.name}
                        </AppText>
                        <Icon source={Pencil} size={18} color={colors.link} />
                    </Row>
                    <AppText variant="caption" color={colors.textOnTint} numberOfLines={2}>
                        {description}
                    </AppText>
                </Touchable>
                <Row style={styles.status}>
                    <StatusBadge status={mod.status} />
                    <AppText variant="caption" color={colors.textOnTint}>
                        {translate('mod.version', { version: formatVersion(mod.version) })}
                    </AppText>
                </Row>
            </View>
            <DoubleTapGuard />
        </Row>
    );
}

const styles = StyleSheet.create({
    details: { padding: 16 },
    shortDetails: { paddingVertical: 8 },
    paintBadge: {
        position: 'absolute',
        right: -6,
        bottom: -6,
        padding: 5,
        borderWidth: 3,
        borderColor: colors.primaryTint,
        borderRadius: radii.medium,
        backgroundColor: colors.primary,
    },
    texts: { flex: 1, gap: 8 },
    editArea: { minHeight: layout.minTouchSize, gap: 2 },
    status: { flexWrap: 'wrap' },
});
