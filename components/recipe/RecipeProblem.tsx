import { StyleSheet, View } from 'react-native';

import { ProblemNotice } from '@/components/editor/ProblemNotice';
import { layout } from '@/components/ui/theme';
import { useOpenMod } from '@/context/OpenModContext';
import { checkElement } from '@/core/check/checkMod';
import { isError } from '@/core/check/problem';
import type { Craftable } from '@/core/mod/recipe/craftable';

type RecipeProblemProps = { element: Craftable };

/** Shows only the recipe's most severe problem, because it takes its height from the ingredient list. */
export function RecipeProblem({ element }: RecipeProblemProps) {
    const problems = checkElement(element, useOpenMod()).filter(({ field }) => field === 'recipe');
    const problem = problems.find(isError) ?? problems.at(0);
    if (!problem) return null;

    return (
        <View style={styles.container}>
            <ProblemNotice problem={problem} />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { marginHorizontal: layout.screenInset, marginTop: 4 },
});
