import { PictureCard } from '@/components/ui/PictureCard';
import { Sheet } from '@/components/ui/Sheet';
import type { Model } from '@/core/model/modelSchema';
import type { Bitmap } from '@/core/paint/bitmap';
import type { ImportCandidate } from '@/core/paint/import/importImage';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

import { CardGrid } from './CardGrid';
import { TexturePreview } from '../TexturePreview';

type ImportLayoutSheetProps = {
    candidates: ImportCandidate[];
    model: Model | null;
    onSelect: (bitmap: Bitmap) => void;
    onClose: () => void;
};

/** Lets the user choose between the readings of an image whose size fits two layouts. */
export function ImportLayoutSheet({ candidates, model, onSelect, onClose }: ImportLayoutSheetProps) {
    const translate = useTranslate();
    const sheet = useSheet(onClose);

    return (
        <Sheet controller={sheet} title={translate('paint.import.layout.title')}>
            <CardGrid>
                {candidates.map(({ layout, bitmap }) => (
                    <PictureCard
                        key={layout}
                        label={translate(`paint.import.layout.${layout}`)}
                        onPress={() => sheet.dismissSheet(() => onSelect(bitmap))}
                    >
                        <TexturePreview bitmap={bitmap} model={model} size={128} />
                    </PictureCard>
                ))}
            </CardGrid>
        </Sheet>
    );
}
