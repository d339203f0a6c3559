import { ElementEditorScreen, type EditorTab } from '@/components/editor/ElementEditorScreen';
import { PaintButton } from '@/components/editor/PaintButton';
import { RecipeField } from '@/components/editor/RecipeField';

import { ArmorPreview } from './ArmorPreview';
import { FoodEffectFields } from './FoodEffectFields';
import { ItemAppearanceFields } from './ItemAppearanceFields';
import { ItemPreview } from './ItemPreview';
import { ItemStatFields } from './ItemStatFields';
import type { ItemProps } from './useEditItem';

export function ItemEditor({ item }: ItemProps) {
    const foodTabs: EditorTab[] =
        item.kind === 'food'
            ? [{ labelId: 'foodEffects.tab', fields: [], content: <FoodEffectFields item={item} /> }]
            : [];

    return (
        <ElementEditorScreen
            element={item}
            preview={item.kind === 'armor' ? <ArmorPreview item={item} /> : <ItemPreview item={item} />}
            secondaryAction={<PaintButton elementId={item.id} field="texture" />}
            tabs={[
                {
                    labelId: 'editorTab.appearance',
                    fields: ['displayName', 'texture', 'wornTexture'],
                    content: <ItemAppearanceFields item={item} />,
                },
                { labelId: 'editorTab.stats', fields: [], content: <ItemStatFields item={item} /> },
                ...foodTabs,
                { labelId: 'recipe.title', fields: ['recipe'], content: <RecipeField element={item} /> },
            ]}
        />
    );
}
