import { partition } from 'es-toolkit/array/partition';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ModIllustration } from '@/components/common/ModIllustration';
import { PlayActionBar } from '@/components/common/PlayActionBar';
import { AppHeader } from '@/components/shell/AppHeader';
import { PageTitle } from '@/components/shell/PageTitle';
import { Screen } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { StateMessage } from '@/components/ui/StateMessage';
import { layout } from '@/components/ui/theme';
import { TONE_COLORS } from '@/components/ui/toneColors';
import { useOpenMod } from '@/context/OpenModContext';
import { checkMod } from '@/core/check/checkMod';
import { isError, type Problem } from '@/core/check/problem';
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
    const isFocused = useIsFocused();
    const [errors, warnings] = useMemo(() => partition(checkMod(mod), isError), [mod]);
    const problemCount = errors.length + warnings.length;
    const result = errors.length > 0 ? 'error' : 'success';

    useEffect(() => {
        if (isFocused) runCheck();
    }, [isFocused, mod.status, runCheck]);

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
            {problemCount === 0 ? (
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
                    {/* A fix moves the next card under the finger. */}
                    <DoubleTapGuard key={problemCount} />
                </ScrollView>
            )}
            <PlayActionBar isLocked={result === 'error'} onPlay={playFlow.startFlow} />
            <PlaySheet flow={playFlow} />
        </Screen>
    );
}

function renderProblem(problem: Problem) {
    return <ProblemCard key={[problem.elementId, problem.field, problem.titleId].join()} problem={problem} />;
}

const styles = StyleSheet.create({
    list: { padding: layout.screenInset, paddingTop: 12, gap: 8 },
    heading: { paddingHorizontal: 8, paddingTop: 12 },
});
