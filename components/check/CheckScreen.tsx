import { partition } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ModIllustration } from '@/components/common/ModIllustration';
import { PlayActionBar } from '@/components/common/PlayActionBar';
import { useTouchBlocker } from '@/components/editor/useTouchBlocker';
import { AppHeader } from '@/components/shell/AppHeader';
import { PageTitle } from '@/components/shell/PageTitle';
import { Screen } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { StateMessage } from '@/components/ui/StateMessage';
import { layout } from '@/components/ui/theme';
import { TONE_COLORS } from '@/components/ui/toneColors';
import { useOpenMod } from '@/context/OpenModContext';
import { checkMod } from '@/core/check/checkMod';
import { isError, type Problem } from '@/core/check/problem';
import type { Edit } from '@/core/mod/modEdit';
import type { Mod } from '@/core/mod/modSchema';
import { useEditMod } from '@/hooks/mutations/useEditMod';
import { useRunCheck } from '@/hooks/mutations/useRunCheck';
import { usePlayFlow } from '@/hooks/usePlayFlow';
import { useTranslate } from '@/hooks/useTranslate';
import { PlaySheet } from '@/sheets/play/PlaySheet';

import { ProblemCard } from './ProblemCard';

export function CheckScreen() {
    const translate = useTranslate();
    const mod = useOpenMod();
    const playFlow = usePlayFlow(mod.id);
    const runCheck = useRunCheck(mod.id);
    const editMod = useEditMod(mod.id);
    const { touchBlocker, blockTouches } = useTouchBlocker();
    const isFocused = useIsFocused();
    const [errors, warnings] = useMemo(() => partition(checkMod(mod), isError), [mod]);
    const result = errors.length > 0 ? 'error' : 'success';

    useEffect(() => {
        if (isFocused) runCheck();
    }, [isFocused, mod.status, runCheck]);

    function applyFix(edit: Edit<Mod>): void {
        blockTouches();
        editMod(edit);
    }

    function renderProblem(problem: Problem) {
        const key = [problem.elementId, problem.field, problem.titleId].join();
        return <ProblemCard key={key} problem={problem} onFix={applyFix} />;
    }

    return (
        <Screen
            header={<AppHeader title={translate('check.title')} />}
            bandColor={TONE_COLORS[result].backgroundColor}
            band={
                <PageTitle
                    title={translate(`check.${result}.title`, { count: errors.length })}
                    description={translate(`check.${result}.description`, { count: errors.length })}
                    descriptionColor={TONE_COLORS[result].color}
                />
            }
        >
            {errors.length + warnings.length === 0 ? (
                <StateMessage
                    illustration={<ModIllustration size={140} />}
                    title={translate('check.noProblems.title')}
                    description={translate('check.noProblems.description', { name: mod.name })}
                />
            ) : (
                <ScrollView contentContainerStyle={styles.list}>
                    {errors.map(renderProblem)}
                    {warnings.length > 0 && (
                        <AppText role="heading" variant="sectionTitle" style={styles.heading}>
                            {translate('check.warnings')}
                        </AppText>
                    )}
                    {warnings.map(renderProblem)}
                    {touchBlocker}
                </ScrollView>
            )}
            <PlayActionBar isLocked={result === 'error'} onPlay={playFlow.startFlow} />
            <PlaySheet flow={playFlow} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    list: { padding: layout.screenInset, paddingTop: 12, gap: 8 },
    heading: { paddingHorizontal: 8, paddingTop: 12 },
});
