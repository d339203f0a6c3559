import { router } from 'expo-router';

import { PART_IMAGES } from '@/assets/generated/partImages';
import { FormField } from '@/components/editor/EditorForm';
import { PictureTile, TILE_PICTURE_SIZE } from '@/components/editor/PictureTile';
import { getBodyRoute } from '@/components/shell/navigation';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SquareImage } from '@/components/ui/SquareImage';
import { useOpenMod } from '@/context/OpenModContext';
import { useTranslate } from '@/hooks/useTranslate';

import type { MobProps } from './useEditMob';

/** Opens the Creature Builder. The first edit there makes a mob a creature. */
export function MobBodyField({ mob }: MobProps) {
    const translate = useTranslate();
    const bodyRoute = getBodyRoute(useOpenMod().id, mob.id);

    return (
        <FormField name="model">
            <RowGroup>
                <ListRow
                    title={translate('mobEditor.changeBody')}
                    subtitle={translate('mobEditor.changeBody.description')}
                    leading={
                        <PictureTile>
                            <SquareImage source={PART_IMAGES.wing} size={TILE_PICTURE_SIZE} />
                        </PictureTile>
                    }
                    onPress={() => router.navigate(bodyRoute)}
                />
            </RowGroup>
        </FormField>
    );
}
