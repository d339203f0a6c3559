import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gift from 'lucide-react-native/icons/gift';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';

import { PlayActionBar } from '@/components/common/PlayActionBar';
import { AppHeader } from '@/components/shell/AppHeader';
import { getCheckRoute } from '@/components/shell/navigation';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { accentColors } from '@/components/ui/theme';
import { useOpenMod } from '@/context/OpenModContext';
import { useEditMod } from '@/hooks/mutations/useEditMod';
import { usePlayFlow } from '@/hooks/usePlayFlow';
import { useTranslate } from '@/hooks/useTranslate';
import type { MenuItem } from '@/sheets/MenuSheet';
import { PlaySheet } from '@/sheets/play/PlaySheet';

import { ElementList } from './ElementList';
import { ModDetails } from './ModDetails';
import { useModActions } from './useModActions';

type ModEditorProps = { highlightedField?: string };

export function ModEditor({ highlightedField }: ModEditorProps) {
    const translate = useTranslate();
    const mod = useOpenMod();
    const editMod = useEditMod(mod.id);
    const playFlow = usePlayFlow(mod.id);
    const secondaryActions: MenuItem[] = [
        { label: translate('check.title'), icon: ListChecks, onSelect: () => router.navigate(getCheckRoute(mod.id)) },
        { label: translate('play.share'), icon: Share, onSelect: () => playFlow.startFlow('share') },
    ];
    const { openModSheet, modSheet } = useModActions(() => router.dismissTo('/mods'), secondaryActions);

    return (
        <Screen
            header={
                <AppHeader
                    title={translate('mod.title')}
                    action={
                        <IconButton
                            label={translate('common.moreActions', { name: mod.name })}
                            icon={Ellipsis}
                            onPress={() => openModSheet('menu', mod)}
                        />
                    }
                />
            }
            band={<ModDetails onEdit={() => openModSheet('details', mod)} />}
        >
            <ElementList
                isHighlighted={highlightedField === 'elements'}
                footer={
                    <View style={styles.footer}>
                        <Row>
                            {secondaryActions.map(({ label, icon, onSelect }) => (
                                <Button key={label} isFlexible label={label} icon={icon} onPress={onSelect} />
                            ))}
                        </Row>
                        <SwitchRow
                            label={translate('mod.givesItemsOnJoin')}
                            description={translate('mod.givesItemsOnJoin.description')}
                            icon={Gift}
                            iconColor={accentColors.orange}
                            value={mod.givesItemsOnJoin}
                            onChange={(isEnabled) => editMod((draft) => (draft.givesItemsOnJoin = isEnabled))}
                        />
                    </View>
                }
            />
            <PlayActionBar onPlay={playFlow.startFlow} />
            {modSheet}
            <PlaySheet flow={playFlow} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    footer: { gap: 8 },
});
