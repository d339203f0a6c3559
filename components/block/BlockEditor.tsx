import { ElementEditorScreen } from '@/components/editor/ElementEditorScreen';
import { PaintButton } from '@/components/editor/PaintButton';
import { RecipeField } from '@/components/editor/RecipeField';
import { getFaceField } from '@/core/mod/block/blockTextures';

import { BlockAppearanceFields } from './BlockAppearanceFields';
import { BlockDropFields } from './BlockDropFields';
import { BlockPreview } from './BlockPreview';
import { BlockStatFields } from './BlockStatFields';
import type { BlockProps } from './useEditBlock';

export function BlockEditor({ block }: BlockProps) {
    return (
        <ElementEditorScreen
            element={block}
            preview={<BlockPreview block={block} />}
            secondaryAction={<PaintButton elementId={block.id} field={getFaceField('side')} />}
            tabs={[
                {
                    labelId: 'editorTab.appearance',
                    fields: ['displayName', 'textures'],
                    content: <BlockAppearanceFields block={block} />,
                },
                { labelId: 'editorTab.stats', fields: [], content: <BlockStatFields block={block} /> },
                { labelId: 'editorTab.drops', fields: ['drops'], content: <BlockDropFields block={block} /> },
                { labelId: 'recipe.title', fields: ['recipe'], content: <RecipeField element={block} /> },
            ]}
        />
    );
}
