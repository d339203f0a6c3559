import { router } from 'expo-router';
import Earth from 'lucide-react-native/icons/earth';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet, View } from 'react-native';

import { ElementSummaryList } from '@/components/common/ElementSummaryList';
import { ModLoader } from '@/components/common/ModLoader';
import { ActionBar } from '@/components/shell/ActionBar';
import { AppHeader } from '@/components/shell/AppHeader';
import { getModRoute } from '@/components/shell/navigation';
import { Screen } from '@/components/shell/Screen';
import { ScrollingBody } from '@/components/shell/ScrollingBody';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { colors } from '@/components/ui/theme';
import { TitledSection } from '@/components/ui/TitledSection';
import { OpenModContext } from '@/context/OpenModContext';
import type { ExampleId } from '@/core/catalog/examples/exampleIds';
import { usePlayFlow } from '@/hooks/usePlayFlow';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';
import { PlaySheet } from '@/sheets/play/PlaySheet';

import { ExampleCover } from './ExampleCover';
import { useExampleMod } from './useExampleMod';

type ExampleScreenProps = { exampleId: ExampleId };

export function ExampleScreen({ exampleId }: ExampleScreenProps) {
    const translate = useTranslate();
    const { isWide } = useWindowSizeClass();
    const { mod, saveCopy } = useExampleMod(exampleId);
    const playFlow = usePlayFlow(mod.id);

    function openCopy(): void {
        saveCopy();
        router.replace(getModRoute(mod.id));
    }

    function playCopy(): void {
        saveCopy();
        playFlow.startFlow('world');
    }

    return (
        <Screen header={<AppHeader title={translate('example.header')} />}>
            <ScrollingBody>
                <ExampleCover exampleId={exampleId} style={styles.cover} />
                <View style={styles.texts}>
                    <AppText role="heading" variant="pageTitle">
                        {mod.name}
                    </AppText>
                    <AppText color={colors.textMuted}>{mod.description}</AppText>
                </View>
                <OpenModContext value={mod}>
                    <TitledSection title={translate('mod.elements.title')}>
                        <ElementSummaryList elements={mod.elements} />
                    </TitledSection>
                </OpenModContext>
            </ScrollingBody>
            <ActionBar>
                <Button
                    isFlexible={isWide}
                    label={translate('example.remix')}
                    icon={Shuffle}
                    variant="primary"
                    onPress={openCopy}
                />
                <Button isFlexible label={translate('play.world')} icon={Earth} variant="play" onPress={playCopy} />
            </ActionBar>
            {/* The sheet shows the saved copy, whose name and version differ from the example's. */}
            {playFlow.state && (
                <ModLoader modId={mod.id}>
                    <PlaySheet flow={playFlow} />
                </ModLoader>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    cover: { aspectRatio: 2 },
    texts: { paddingHorizontal: 8, gap: 2 },
});
