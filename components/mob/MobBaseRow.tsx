import { useState } from 'react';

import { MOB_IMAGES } from '@/assets/generated/mobImages';
import { PictureTile, TILE_PICTURE_SIZE } from '@/components/editor/PictureTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SquareImage } from '@/components/ui/SquareImage';
import type { MobBaseId } from '@/core/catalog/mobs/mobBases';
import { useTranslate } from '@/hooks/useTranslate';
import { MobBasePickerSheet } from '@/sheets/MobBasePickerSheet';

type MobBaseRowProps = { title: string; pickerTitle: string; baseId: MobBaseId; onSelect: (baseId: MobBaseId) => void };

/** Shows a base, and opens the base picker to replace it. */
export function MobBaseRow({ title, pickerTitle, baseId, onSelect }: MobBaseRowProps) {
    const translate = useTranslate();
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    return (
        <>
            <RowGroup>
                <ListRow
                    title={title}
                    subtitle={translate(`mob.${baseId}.name`)}
                    leading={
                        <PictureTile>
                            <SquareImage source={MOB_IMAGES[baseId]} size={TILE_PICTURE_SIZE} />
                        </PictureTile>
                    }
                    onPress={() => setIsPickerOpen(true)}
                />
            </RowGroup>
            {isPickerOpen && (
                <MobBasePickerSheet
                    title={pickerTitle}
                    selectedKey={baseId}
                    onSelect={onSelect}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}
