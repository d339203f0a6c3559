import { useLocalSearchParams } from 'expo-router';

import { ElementLoader } from '@/components/common/ElementLoader';
import { RecipeEditor } from '@/components/recipe/RecipeEditor';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { isCraftable } from '@/core/mod/recipe/craftable';

export default function RecipeRoute() {
    const { modId, elementId } = useLocalSearchParams<{ modId: string; elementId: string }>();

    return (
        <ElementLoader modId={modId} elementId={elementId}>
            {(element) => (isCraftable(element) ? <RecipeEditor element={element} /> : <NotFoundScreen />)}
        </ElementLoader>
    );
}
