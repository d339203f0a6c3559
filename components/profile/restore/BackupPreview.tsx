import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit/array/xor';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/shell/ActionBar';
import { useAnnouncement } from '@/components/ui/announcements';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { colors, layout } from '@/components/ui/theme';
import type { ModBundle } from '@/core/backup/backupFormat';
import type { UnreadableMod } from '@/core/backup/readBackup';
import type { PickedBackup } from '@/hooks/mutations/usePickBackup';
import { postponeThumbnails } from '@/hooks/queries/thumbnailQueue';
import { useTranslate } from '@/hooks/useTranslate';
import { ConfirmSheet } from '@/sheets/ConfirmSheet';
import type { RestoreRequest } from '@/storage/restoreMods';

import { BackupModCard } from './BackupModCard';
import { UnreadableModCard } from './UnreadableModCard';

type BackupPreviewProps = PickedBackup & { onRestore: (request: RestoreRequest) => void };

/** Lists the mods of a validated backup, and lets the user choose which existing ones to replace. */
export function BackupPreview({ backup, existingMods, onRestore }: BackupPreviewProps) {
    const translate = useTranslate();
    const [replacedModIds, setReplacedModIds] = useState<string[]>([]);
    const [isConfirming, setIsConfirming] = useState(false);

    const items = [...backup.bundles, ...backup.unreadableMods];
    const restoredCount = backup.bundles.length - existingMods.length + replacedModIds.length;
    const startRestore = () => onRestore({ backup, replacedModIds });
    const title = translate('restore.preview.title', { count: items.length });
    useAnnouncement(title);

    function renderCard(item: ModBundle | UnreadableMod) {
        if ('fault' in item) return <UnreadableModCard unreadableMod={item} />;
        return (
            <BackupModCard
                bundle={item}
                existingMod={existingMods.find(({ id }) => id === item.mod.id)}
                isReplaced={replacedModIds.includes(item.mod.id)}
                onToggleReplace={() => setReplacedModIds((modIds) => xor(modIds, [item.mod.id]))}
            />
        );
    }

    const header = (
        <View style={styles.item}>
            <View style={styles.heading}>
                <AppText role="heading" variant="title">
                    {title}
                </AppText>
                <AppText color={colors.textMuted}>
                    {translate('restore.preview.createdAt', { createdAt: Date.parse(backup.createdAt) })}
                </AppText>
            </View>
            {existingMods.length > 1 && (
                <SwitchRow
                    label={translate('restore.replaceAll')}
                    description={translate('restore.replaceAll.description', { count: existingMods.length })}
                    value={replacedModIds.length === existingMods.length}
                    onChange={(isOn) => setReplacedModIds(isOn ? existingMods.map(({ id }) => id) : [])}
                />
            )}
        </View>
    );

    return (
        <>
            <FlashList
                data={items}
                extraData={replacedModIds}
                renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
                ListHeaderComponent={header}
                onScroll={postponeThumbnails}
                contentContainerStyle={styles.list}
            />
            <ActionBar>
                <Button
                    isFlexible
                    label={translate('restore.start', { count: restoredCount })}
                    icon={restoredCount > 0 ? ArchiveRestore : undefined}
                    variant="primary"
                    onPress={replacedModIds.length > 0 ? () => setIsConfirming(true) : startRestore}
                />
            </ActionBar>
            {isConfirming && (
                <ConfirmSheet
                    isDestructive
                    title={translate('restore.confirm.title', { count: replacedModIds.length })}
                    description={translate('restore.confirm.description', { count: replacedModIds.length })}
                    confirmLabel={translate('restore.confirm')}
                    onConfirm={startRestore}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: layout.screenInset },
    heading: { paddingHorizontal: 8, paddingTop: 16, paddingBottom: 4 },
    item: { paddingBottom: 8, gap: 8 },
});
