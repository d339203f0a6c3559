import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useMemo } from 'react';

import { FormField } from '@/components/editor/EditorForm';
import { PaintRow } from '@/components/editor/PaintRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { showUndoToast } from '@/components/ui/toasts';
import { listWornQuads } from '@/core/mod/item/armorModel';
import type { Armor } from '@/core/mod/item/itemSchema';
import { THREE_QUARTER_VIEW } from '@/core/model/presentation';
import { renderQuads } from '@/core/model/renderModel';
import { useTranslate } from '@/hooks/useTranslate';

import { useEditItem, type ItemProps } from './useEditItem';
import { useWornBitmap } from './useWornBitmap';

const THUMBNAIL_SIZE_PX = 96;

export function WornTextureField({ item }: ItemProps<Armor>) {
    const translate = useTranslate();
    const { setFields } = useEditItem(item);
    const bitmap = useWornBitmap(item);
    const { itemType, wornTexture } = item;
    const thumbnail = useMemo(
        () => bitmap && renderQuads(listWornQuads(itemType), bitmap, THUMBNAIL_SIZE_PX, THREE_QUARTER_VIEW),
        [bitmap, itemType],
    );

    function resetWornTexture(): void {
        setFields({ wornTexture: null });
        showUndoToast(translate('wornTexture.resetDone'), () => setFields({ wornTexture }));
    }

    return (
        <FormField name="wornTexture">
            <RowGroup>
                <PaintRow
                    elementId={item.id}
                    field="wornTexture"
                    title={translate('wornTexture.label')}
                    subtitle={translate(wornTexture ? 'wornTexture.painted' : 'wornTexture.derived')}
                    bitmap={thumbnail}
                />
            </RowGroup>
            {wornTexture && (
                <Button
                    label={translate('wornTexture.reset')}
                    icon={WandSparkles}
                    size="small"
                    onPress={resetWornTexture}
                />
            )}
        </FormField>
    );
}
