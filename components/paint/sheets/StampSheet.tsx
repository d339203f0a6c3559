import { useState } from 'react';

import { PictureCard } from '@/components/ui/PictureCard';
import { Sheet } from '@/components/ui/Sheet';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { listStampIds, STAMP_CATEGORIES, type StampId } from '@/core/catalog/stamps/stamps';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

import { CardGrid } from './CardGrid';
import { StampImage } from '../StampImage';
import { usePaintState, type PaintDocumentProps } from '../usePaintState';

type StampSheetProps = PaintDocumentProps & { onClose: () => void };

export function StampSheet({ paintDocument, onClose }: StampSheetProps) {
    const translate = useTranslate();
    const sheet = useSheet(onClose);
    const selectedStampId = usePaintState(paintDocument, (state) => state.settings.stampId);
    const [category, setCategory] = useState(
        () => STAMP_CATEGORIES.find((candidate) => listStampIds(candidate).includes(selectedStampId)) ?? 'faces',
    );

    function selectStamp(stampId: StampId): void {
        paintDocument.updateSettings({ stampId });
        sheet.dismissSheet();
    }

    return (
        <Sheet controller={sheet} title={translate('paint.tool.stamp')}>
            <UnderlineTabs
                options={STAMP_CATEGORIES.map((value) => ({ value, label: translate(`paint.stamps.${value}`) }))}
                value={category}
                onChange={setCategory}
            />
            <CardGrid>
                {listStampIds(category).map((stampId) => (
                    <PictureCard
                        key={stampId}
                        isCompact
                        label={translate(`paint.stamp.${stampId}`)}
                        isSelected={stampId === selectedStampId}
                        onPress={() => selectStamp(stampId)}
                    >
                        <StampImage stampId={stampId} size={52} />
                    </PictureCard>
                ))}
            </CardGrid>
        </Sheet>
    );
}
