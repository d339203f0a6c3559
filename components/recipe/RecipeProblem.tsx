import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { layout } from '@/components/ui/theme';
import { useOpenMod } from '@/context/OpenModContext';
import { checkElement } from '@/core/check/checkMod';
import { isError } from '@/core/check/problem';
import type { Craftable } from '@/core/mod/recipe/craftable';
import { useTranslate } from '@/hooks/useTranslate';

type RecipeProblemProps = { element: Craftable };

/** Shows only the recipe's most severe problem, because it takes its height from the ingredient list. */
export function RecipeProblem({ element }: RecipeProblemProps) {
    const translate = useTranslate();
    const problems = checkElement(element, useOpenMod()).filter(({ field }) => field === 'recipe');
    const problem = problems.find(isError) ?? problems.at(0);
    if (!problem) return null;

    return (
        <View style={styles.container}>
            <Notice tone={problem.severity} text={translate(problem.detailId, problem.values)} />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { marginHorizontal: layout.screenInset, marginTop: 4 },
});
