import { clamp } from 'es-toolkit/math/clamp';
import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ActionBar } from '@/components/shell/ActionBar';
import { AppHeader } from '@/components/shell/AppHeader';
import { getModRoute } from '@/components/shell/navigation';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { IconButton } from '@/components/ui/IconButton';
import { RadialGlow } from '@/components/ui/RadialGlow';
import { colors } from '@/components/ui/theme';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useOpenMod } from '@/context/OpenModContext';
import { checkElement } from '@/core/check/checkMod';
import type { ModElement } from '@/core/mod/elementSchema';
import type { MessageId } from '@/core/text/message';
import { usePlayFlow } from '@/hooks/usePlayFlow';
import { useTranslate } from '@/hooks/useTranslate';
import { ElementMenuSheet } from '@/sheets/ElementMenuSheet';
import { PlaySheet } from '@/sheets/play/PlaySheet';

import { EditorForm } from './EditorForm';
import { useNavigateUp } from './useNavigateUp';

export type EditorTab = {
    labelId: MessageId;
    /** The first path segments of the tab's `FormField`s, by which a problem finds its tab. */
    fields: string[];
    content: ReactNode;
};

type ElementEditorScreenProps = {
    element: ModElement;
    /** The live picture of the element. It fills the area under the header. */
    preview: ReactNode;
    /** A single tab shows no tab bar. */
    tabs: [EditorTab, ...EditorTab[]];
    /** A flexible `Button` before Done. */
    secondaryAction?: ReactNode;
    /** The background of the preview, and the glow at its centre. */
    bandColor?: string;
    glowColor?: string;
};

export function ElementEditorScreen({
    element,
    preview,
    tabs,
    secondaryAction,
    bandColor,
    glowColor = colors.primaryGlow,
}: ElementEditorScreenProps) {
    const translate = useTranslate();
    const mod = useOpenMod();
    const playFlow = usePlayFlow(mod.id);
    const { field: highlightedField } = useLocalSearchParams<{ field?: string }>();
    const [selectedTabId, setSelectedTabId] = useState(findFieldTab(tabs, highlightedField)?.labelId);
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const problems = useMemo(() => checkElement(element, mod), [element, mod]);
    const offersDefaultTexture = problems.some(({ fix }) => fix?.labelId === 'common.useDefaultTexture');
    const selectedTab = tabs.find(({ labelId }) => labelId === selectedTabId) ?? tabs[0];

    const navigateUp = useNavigateUp(getModRoute(mod.id));
    const openMod = () => router.dismissTo(getModRoute(mod.id));

    return (
        <Screen
            header={
                <AppHeader
                    title={element.displayName}
                    action={
                        <IconButton
                            label={translate('common.moreActions', { name: element.displayName })}
                            icon={Ellipsis}
                            onPress={() => setIsMenuOpen(true)}
                        />
                    }
                />
            }
            bandColor={bandColor}
            band={
                <>
                    <PreviewArea glowColor={glowColor}>{preview}</PreviewArea>
                    {tabs.length > 1 && (
                        <UnderlineTabs
                            options={tabs.map(({ labelId }) => ({ value: labelId, label: translate(labelId) }))}
                            value={selectedTab.labelId}
                            onChange={setSelectedTabId}
                        />
                    )}
                </>
            }
        >
            <View style={styles.form}>
                <EditorForm
                    key={`${element.id} ${selectedTab.labelId}`}
                    problems={problems}
                    highlightedField={highlightedField}
                >
                    {selectedTab.content}
                </EditorForm>
                {/* The fields move up when the button that offers the default texture goes. */}
                <DoubleTapGuard key={String(offersDefaultTexture)} />
            </View>
            <ActionBar>
                {secondaryAction}
                {/* A user whom Check or a mechanic sent to a field returns there. */}
                <Button
                    isFlexible
                    label={translate('common.done')}
                    icon={Check}
                    variant="primary"
                    onPress={highlightedField ? navigateUp : openMod}
                />
                <IconButton
                    isLarge
                    label={translate('play.game')}
                    icon={Play}
                    variant="play"
                    onPress={() => playFlow.startFlow('game')}
                />
            </ActionBar>
            {isMenuOpen && (
                <ElementMenuSheet element={element} onDelete={openMod} onClose={() => setIsMenuOpen(false)} />
            )}
            <PlaySheet flow={playFlow} />
        </Screen>
    );
}

/** Collapses while the keyboard is open, which would otherwise leave no room for the form. */
function PreviewArea({ glowColor, children }: { glowColor: string; children: ReactNode }) {
    const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
    const height = clamp(useWindowDimensions().height * 0.42 - 104, 128, 400);

    return (
        <View style={[styles.previewClip, { height: isKeyboardVisible ? 8 : height }]}>
            <View style={[styles.preview, { height }]}>
                <RadialGlow color={glowColor} />
                {children}
            </View>
        </View>
    );
}

function findFieldTab(tabs: EditorTab[], field = ''): EditorTab | undefined {
    return tabs.find(({ fields }) => fields.includes(field.split('.')[0]));
}

const styles = StyleSheet.create({
    form: { flex: 1 },
    previewClip: { marginTop: 4, overflow: 'hidden' },
    preview: { alignItems: 'center', justifyContent: 'center' },
});
