import Shirt from 'lucide-react-native/icons/shirt';
import { useMemo, useState } from 'react';

import { OrbitPreview } from '@/components/scene/OrbitPreview';
import { QuadMesh } from '@/components/scene/QuadMesh';
import { ViewportControls } from '@/components/scene/ViewportControls';
import { IconButton } from '@/components/ui/IconButton';
import { useOpenMod } from '@/context/OpenModContext';
import { PLAYER_FIGURE } from '@/core/catalog/items/playerFigure';
import { buildBaseModel } from '@/core/catalog/mobs/buildBaseModel';
import { paintBaseSkin } from '@/core/catalog/mobs/paintBaseSkin';
import { listWornQuads } from '@/core/mod/item/armorModel';
import type { Armor } from '@/core/mod/item/itemSchema';
import { listMatchingArmor } from '@/core/mod/item/listMatchingArmor';
import { listPosedQuads, type Bounds } from '@/core/model/quads';
import { useTranslate } from '@/hooks/useTranslate';

import { ArmorPieceSwitcher } from './ArmorPieceSwitcher';
import type { ItemProps } from './useEditItem';
import { useWornBitmap } from './useWornBitmap';

const FIGURE_BOUNDS: Bounds = { min: [-9, -1, -5], max: [9, 36, 5] };

export function ArmorPreview({ item }: ItemProps<Armor>) {
    const translate = useTranslate();
    const setPieces = listMatchingArmor(item, useOpenMod());
    const isPartOfSet = setPieces.length > 1;
    const [isSetShown, setIsSetShown] = useState(true);
    const figureQuads = useMemo(() => listPosedQuads(buildBaseModel(PLAYER_FIGURE).parts), []);
    const figureSkin = useMemo(() => paintBaseSkin(PLAYER_FIGURE), []);

    return (
        <>
            <OrbitPreview
                name={item.displayName}
                bounds={FIGURE_BOUNDS}
                controls={
                    isPartOfSet && (
                        <IconButton
                            label={translate('armorSet.show')}
                            icon={Shirt}
                            variant="overlay"
                            isActive={isSetShown}
                            onPress={() => setIsSetShown(!isSetShown)}
                        />
                    )
                }
            >
                <QuadMesh quads={figureQuads} bitmap={figureSkin} />
                {(isSetShown ? setPieces : [item]).map((piece) => (
                    <ArmorMesh key={piece.id} item={piece} />
                ))}
            </OrbitPreview>
            {isPartOfSet && (
                <ViewportControls side="right">
                    <ArmorPieceSwitcher pieces={setPieces} selectedId={item.id} />
                </ViewportControls>
            )}
        </>
    );
}

function ArmorMesh({ item }: ItemProps<Armor>) {
    const bitmap = useWornBitmap(item);
    const quads = useMemo(() => listWornQuads(item.itemType), [item.itemType]);
    return bitmap && <QuadMesh quads={quads} bitmap={bitmap} hasGlint={item.hasGlint} />;
}
